import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../constants/theme';

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = colors.text }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
