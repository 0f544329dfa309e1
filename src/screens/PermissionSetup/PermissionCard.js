import { StyleSheet, Text, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { PermissionStatusLabel } from '../../components/PermissionStatusLabel';
import { colors, layout, radii, spacing, surfaces, typography } from '../../constants/theme';

export function PermissionCard({ permission: { title, icon, reason, status }, onRequest }) {
  const actionLabel = status === 'blocked' ? 'Open settings' : 'Allow';
  return (
    <View testID={`${title} card`} style={styles.card}>
      <View style={styles.summary}>
        <IconBadge icon={icon} />
        <View style={layout.fill}>
          <View style={styles.titleRow}>
            <Text style={styles.title}>{title}</Text>
            <View aria-live="polite" style={styles.status}>
              {status === 'granted' && <Icon name="checkmark" size={14} color={colors.success} />}
              <PermissionStatusLabel status={status} style={styles.statusLabel} />
            </View>
          </View>
          <Text style={styles.reason}>{reason}</Text>
        </View>
      </View>
      {status !== 'granted' && (
        <Button
          label={actionLabel}
          aria-label={`${actionLabel}: ${title}`}
          variant="secondary"
          onPress={onRequest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  summary: { ...layout.row, gap: spacing.md },
  titleRow: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { ...typography.label, fontSize: 17 },
  status: { ...layout.row, gap: 2 },
  statusLabel: { fontSize: 13, fontWeight: '700' },
  reason: { ...typography.description, fontSize: 14 },
});
