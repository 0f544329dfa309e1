import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, radii, spacing, surfaces, typography } from '../../constants/theme';
import { QUALITIES, QUALITY_PROFILES } from '../../constants/video';
import { formatDetails, formatFacing, formatFileSize } from '../../domain/formats';
import { getBytesPerSecond } from '../../domain/storage';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { BottomSheet } from '../BottomSheet';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

function describeQuality(quality) {
  const { width, height } = QUALITY_PROFILES[quality];
  const sizePerMinute = formatFileSize(getBytesPerSecond(quality) * 60);
  return formatDetails([`${width} × ${height}`, `${sizePerMinute}/min`]);
}

function QualityOption({ quality, settings, style, onPress }) {
  const isSupported = settings.supportedQualities.includes(quality);
  const isSelected = quality === settings.quality;
  const cameraName = formatFacing(settings.cameraFacing).toLowerCase();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={!isSupported}
      style={[styles.option, isSelected && styles.selected, !isSupported && styles.disabled, style]}
      onPress={onPress}
    >
      <View style={layout.fill}>
        <Text style={[typography.label, !isSupported && styles.disabledLabel]}>{quality}</Text>
        <Text style={typography.caption}>
          {isSupported ? describeQuality(quality) : `Not supported by the ${cameraName} camera`}
        </Text>
      </View>
      {isSupported ? (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.accentLight : colors.textMuted}
        />
      ) : (
        <Icon name="ban-outline" size={24} color={colors.borderStrong} />
      )}
    </Touchable>
  );
}

export function QualitySheet({ settings, onSelect, onClose }) {
  const isLandscape = useIsLandscape();
  return (
    <BottomSheet title="Quality" description="Higher quality takes more space." onClose={onClose}>
      <View
        role="radiogroup"
        aria-label="Quality"
        style={[styles.options, isLandscape && styles.wideOptions]}
      >
        {QUALITIES.map((quality) => (
          <QualityOption
            key={quality}
            quality={quality}
            settings={settings}
            style={isLandscape && layout.fill}
            onPress={() => onSelect({ quality })}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  wideOptions: { flexDirection: 'row' },
  option: {
    ...layout.row,
    ...surfaces.raised,
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.accent },
  disabled: { backgroundColor: 'transparent' },
  disabledLabel: { color: colors.textMuted },
});
