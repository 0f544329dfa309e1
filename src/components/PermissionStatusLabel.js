import { Text } from 'react-native';
import { colors, typography } from '../constants/theme';

const STATUS_LABELS = {
  granted: { text: 'Granted', color: colors.success },
  undetermined: { text: 'Not asked', color: colors.textMuted },
  denied: { text: 'Denied', color: colors.warning },
  blocked: { text: 'Blocked', color: colors.danger },
};

export function PermissionStatusLabel({ status, style }) {
  const { text, color } = STATUS_LABELS[status];
  return <Text style={[typography.body, style, { color }]}>{text}</Text>;
}
