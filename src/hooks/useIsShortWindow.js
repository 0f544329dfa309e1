import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on small phones and on any phone in landscape. */
export const useIsShortWindow = () => useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
