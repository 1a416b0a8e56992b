import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  BRAND_MARK_PATH,
  BRAND_MARK_VIEW_BOX,
} from '../../assets/brand-mark-path';

interface BrandMarkProps {
  size: number;
  color: string;
}

export function BrandMark({ size, color }: BrandMarkProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK_VIEW_BOX} aria-hidden>
      <Path d={BRAND_MARK_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
