import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { colors, layout, spacing, typography } from '../../constants/theme';
import { useRepositories } from '../../contexts/ServicesContext';
import { hasRequiredPermissions, listApplicablePermissions } from '../../domain/permissions';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { usePermissions } from '../../hooks/usePermissions';
import { PermissionCard } from './PermissionCard';

function Introduction() {
  return (
    <View style={styles.introduction}>
      <Text style={typography.overline}>SoloTake</Text>
      <Text role="heading" style={typography.display}>
        Set it down.{'\n'}Step into frame.
      </Text>
      <View style={styles.underline} />
      <Text style={styles.summary}>
        SoloTake needs your permission to record. Your videos stay on this phone.
      </Text>
    </View>
  );
}

export function PermissionSetupScreen({ navigation }) {
  const { permissionRepository } = useRepositories();
  const { statuses, isSetupRequired, requestPermission } = usePermissions();
  const isLandscape = useIsLandscape();
  const isShortWindow = useIsShortWindow();
  const isMicrophoneRefused = ['denied', 'blocked'].includes(statuses.microphone);
  const columnStyle = isLandscape ? layout.fill : layout.column;

  return (
    <Screen toastStyle={styles.toast}>
      {!isSetupRequired && <TopBar onBack={navigation.goBack} />}
      <ScrollView
        contentContainerStyle={[
          styles.content,
          isSetupRequired && !isShortWindow && styles.topMargin,
          isLandscape && styles.wideContent,
        ]}
      >
        <View style={columnStyle}>
          <Introduction />
        </View>
        <View style={[columnStyle, styles.cards]}>
          {listApplicablePermissions(statuses).map((permission) => (
            <PermissionCard
              key={permission.name}
              permission={permission}
              onRequest={() => requestPermission(permission.name)}
            />
          ))}
          {isMicrophoneRefused && (
            <View style={styles.notice}>
              <Icon name="volume-mute-outline" size={18} color={colors.warning} />
              <Text style={styles.noticeText}>You can still record, but without sound.</Text>
            </View>
          )}
        </View>
      </ScrollView>
      <View style={[styles.footer, isShortWindow && styles.dividedFooter]}>
        <Button
          label="Continue"
          style={layout.column}
          disabled={!hasRequiredPermissions(statuses)}
          onPress={isSetupRequired ? permissionRepository.finishSetup : () => navigation.popToTop()}
        />
      </View>
    </Screen>
  );
}

const SIDE_PADDING = spacing.lg + spacing.xs;

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: SIDE_PADDING, paddingVertical: spacing.sm },
  topMargin: { paddingTop: 48 },
  wideContent: { flexDirection: 'row', paddingTop: spacing.lg },
  introduction: { gap: spacing.sm },
  underline: {
    width: 56,
    height: 4,
    marginVertical: spacing.xs,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  summary: { ...typography.description, color: colors.textSecondary },
  cards: { gap: spacing.md },
  notice: { ...layout.row, gap: spacing.sm, paddingHorizontal: spacing.xs },
  noticeText: { ...typography.description, flex: 1, fontSize: 14, color: colors.warning },
  footer: { paddingHorizontal: SIDE_PADDING, paddingVertical: spacing.md },
  dividedFooter: { borderTopWidth: 1, borderTopColor: colors.border },
  toast: { marginBottom: 64 },
});
