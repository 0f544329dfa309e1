import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { layout, spacing } from '../../constants/theme';
import { MAIN_BUTTON_WIDTH } from './MainButton';

/** Positions the parts of the Recorder. In landscape the main button moves to the right edge. */
export function RecorderLayout(props) {
  const { isLandscape, header, toolbar, mainButton, children, ...screenProps } = props;
  const [controlsHeight, setControlsHeight] = useState(0);
  const sideMargin = isLandscape && styles.sideMargin;

  return (
    <Screen toastStyle={[{ marginBottom: controlsHeight }, sideMargin]} {...screenProps}>
      <View style={layout.fill}>
        {header}
        <View style={[layout.fill, header && sideMargin]}>{children}</View>
        <View
          style={[styles.controls, sideMargin]}
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        >
          {toolbar}
          {!isLandscape && mainButton}
        </View>
        {isLandscape && <View style={styles.sideColumn}>{mainButton}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: spacing.lg, padding: spacing.md, paddingTop: 0 },
  sideMargin: { marginHorizontal: MAIN_BUTTON_WIDTH },
  sideColumn: {
    position: 'absolute',
    top: spacing.xxl,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
