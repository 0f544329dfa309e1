import { Animated, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radii, spacing, surfaces, typography } from '../constants/theme';
import { useAnimatedTransition } from '../hooks/useAnimatedTransition';
import { useInsetPadding } from '../hooks/useInsetPadding';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { Button } from './Button';
import { ModalBackdrop } from './ModalBackdrop';

const SLIDE_DISTANCE = 160;

export function BottomSheet({ title, description, onClose, children }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const insetPadding = useInsetPadding();
  const isLandscape = useIsLandscape();
  const translateY = useAnimatedTransition(0, SLIDE_DISTANCE);
  const doneButton = <Button label="Done" onPress={onClose} />;

  return (
    <ModalBackdrop label={title} style={[insetPadding, styles.container]} onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          isLandscape && styles.wideSheet,
          { paddingBottom: bottomInset, transform: [{ translateY }] },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <View style={styles.texts}>
              <Text role="heading" style={typography.title}>
                {title}
              </Text>
              <Text accessibilityLiveRegion="polite" style={typography.description}>
                {description}
              </Text>
            </View>
            {isLandscape && doneButton}
          </View>
          {children}
          {!isLandscape && doneButton}
        </ScrollView>
      </Animated.View>
    </ModalBackdrop>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', paddingBottom: 0 },
  sheet: {
    ...layout.column,
    ...surfaces.card,
    flexShrink: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  wideSheet: { maxWidth: 720 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  header: { ...layout.row, gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
