import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, layout, radii, spacing, surfaces, typography } from '../constants/theme';
import { useInsetPadding } from '../hooks/useInsetPadding';
import { ButtonRow } from './ButtonRow';
import { IconBadge } from './IconBadge';
import { ModalBackdrop } from './ModalBackdrop';

/** `children` are the dialog's buttons. */
export function Dialog({ icon, iconColor, title, message, onClose, children }) {
  const insetPadding = useInsetPadding(spacing.lg);
  return (
    <ModalBackdrop label={title} style={[layout.center, insetPadding]} onClose={onClose}>
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {icon && <IconBadge icon={icon} color={iconColor} />}
          <Text
            role="heading"
            accessibilityLiveRegion="polite"
            style={[typography.title, layout.fill]}
          >
            {title}
          </Text>
        </View>
        <Text style={styles.message}>{message}</Text>
        <ButtonRow>{children}</ButtonRow>
      </ScrollView>
    </ModalBackdrop>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderColor: colors.borderStrong,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  header: { ...layout.row, gap: spacing.md },
  message: { ...typography.description, marginBottom: spacing.lg },
});
