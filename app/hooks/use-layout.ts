import { useWindowDimensions } from 'react-native';
import { SHORT_WINDOW_HEIGHT, SPLIT_MIN_WIDTH } from '../theme/metrics';

/** A phone in landscape, where the keyboard leaves room for little but one field. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

export function useIsWideLayout(minWidth = SPLIT_MIN_WIDTH): boolean {
  const { width } = useWindowDimensions();
  return !useIsShortWindow() && width >= minWidth;
}
