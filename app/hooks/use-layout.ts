import { useWindowDimensions } from 'react-native';
import { SPLIT_MIN_WIDTH } from '../theme/metrics';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= SPLIT_MIN_WIDTH;
}
