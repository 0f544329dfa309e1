import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { layout, spacing, typography } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { IconBadge } from './IconBadge';

/** Says what happened; `children` are the buttons for the next step. */
export function EmptyState({ icon, iconColor, title, message, children }) {
  const isCompact = useIsShortWindow();
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={[styles.content, !isCompact && styles.spaciousContent]}>
      {icon && <IconBadge icon={icon} color={iconColor} size={isCompact ? 64 : 80} />}
      <View style={styles.texts}>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        <Text style={styles.message}>{message}</Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.center, flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
  spaciousContent: { gap: spacing.xl, paddingBottom: 64 },
  texts: { gap: spacing.sm, maxWidth: 360 },
  title: { ...typography.title, fontSize: 22, lineHeight: 28, textAlign: 'center' },
  message: { ...typography.description, textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
});
