import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns a style that pads all four sides by their safe-area inset plus `extraPadding`. */
export function useInsetPadding(extraPadding = 0) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: top + extraPadding,
    paddingRight: right + extraPadding,
    paddingBottom: bottom + extraPadding,
    paddingLeft: left + extraPadding,
  };
}
