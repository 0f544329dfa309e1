import { useState } from 'react';
import { Animated, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, layout, typography } from '../../constants/theme';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';
import { ProgressCard } from './ProgressCard';

const DIGIT_MAX_FONT_SIZE = 260;
const CAPTION_HEIGHT = 40;

function Digit({ value, fontSize }) {
  const scale = useAnimatedTransition(1, 1.2);
  return (
    <Animated.Text
      allowFontScaling={false}
      style={[styles.digit, { fontSize, lineHeight: fontSize, transform: [{ scale }] }]}
    >
      {value}
    </Animated.Text>
  );
}

export function CountdownDisplay({ controller }) {
  const countdownLeft = useStore(controller.store, ({ session }) => session.countdownLeft);
  const { width, height } = useWindowDimensions();
  const [areaHeight, setAreaHeight] = useState(height / 2);
  const fontSize = Math.min(DIGIT_MAX_FONT_SIZE, width * 0.7, areaHeight - CAPTION_HEIGHT);

  if (countdownLeft === 0) {
    return <ProgressCard label="Starting camera…" />;
  }
  return (
    <View
      style={[layout.fill, layout.center]}
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
    >
      <Digit key={countdownLeft} value={countdownLeft} fontSize={fontSize} />
      <Text maxFontSizeMultiplier={1.2} style={styles.caption}>
        Get into position
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  digit: {
    ...typography.tabular,
    fontWeight: '800',
    color: colors.text,
    includeFontPadding: false,
  },
  caption: { fontSize: 24, lineHeight: 32, fontWeight: '500', color: colors.text },
});
