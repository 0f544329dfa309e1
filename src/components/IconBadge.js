import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, surfaces } from '../constants/theme';
import { Icon } from './Icon';

export function IconBadge({ icon, size = 44, color = colors.accentLight }) {
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { ...layout.center, ...surfaces.raised, borderRadius: radii.full },
});
