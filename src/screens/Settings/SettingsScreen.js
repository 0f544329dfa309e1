import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { PermissionStatusLabel } from '../../components/PermissionStatusLabel';
import { Screen } from '../../components/Screen';
import { useSettingControls } from '../../components/settings/useSettingControls';
import { TopBar } from '../../components/TopBar';
import { layout, radii, spacing, surfaces, typography } from '../../constants/theme';
import { ALBUM_PATH } from '../../constants/video';
import { useServices } from '../../contexts/ServicesContext';
import { listApplicablePermissions } from '../../domain/permissions';
import { usePermissions } from '../../hooks/usePermissions';
import { useSettings } from '../../hooks/useSettings';
import { ActionRow, InfoRow, SwitchRow } from './SettingsRow';

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} style={styles.sectionTitle}>
        {title}
      </Text>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

export function SettingsScreen({ navigation }) {
  const { appVersion } = useServices();
  const { statuses } = usePermissions();
  const { settings, updateSettings } = useSettings();
  const { controls, sheet } = useSettingControls();

  return (
    <Screen>
      <TopBar title="Settings" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <Section title="Recording defaults">
          {controls.map((control) => {
            const Row = control.isChecked === undefined ? ActionRow : SwitchRow;
            return <Row key={control.label} {...control} />;
          })}
          <SwitchRow
            icon="volume-high-outline"
            label="Sound cues"
            isChecked={settings.soundCuesEnabled}
            onPress={() => updateSettings({ soundCuesEnabled: !settings.soundCuesEnabled })}
          />
        </Section>
        <Section title="Permissions">
          {listApplicablePermissions(statuses).map(({ name, title, icon, status }) => (
            <InfoRow key={name} icon={icon} label={title}>
              <PermissionStatusLabel status={status} style={typography.description} />
            </InfoRow>
          ))}
          <ActionRow
            icon="shield-checkmark-outline"
            label="Permission setup"
            onPress={() => navigation.navigate('PermissionSetup')}
          />
        </Section>
        <Section title="About">
          <InfoRow icon="folder-outline" label="Saved to" value={ALBUM_PATH} />
          <InfoRow icon="information-circle-outline" label="Version" value={appVersion} />
        </Section>
      </ScrollView>
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.column, gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
  section: { gap: spacing.sm },
  sectionTitle: { ...typography.overline, paddingHorizontal: spacing.xs },
  card: { ...surfaces.card, overflow: 'hidden', borderRadius: radii.card },
});
