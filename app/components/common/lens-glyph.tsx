import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const LENS_PATH = [
  // Mount
  'M24 160H48V352H24Q0 352 0 328V184Q0 160 24 160Z',
  // Barrel, with the grooves of its focus ring
  'M120 112H256V400H120Q76 400 76 356V156Q76 112 120 112Z',
  'M136 168h64a16 16 0 0 1 0 32h-64a16 16 0 0 1 0-32Z',
  'M136 240h64a16 16 0 0 1 0 32h-64a16 16 0 0 1 0-32Z',
  'M136 312h64a16 16 0 0 1 0 32h-64a16 16 0 0 1 0-32Z',
  // Front ring
  'M284 112L340 70Q348 64 358 64H396Q420 64 420 88V424Q420 448 396 448H358Q348 448 340 442L284 400Z',
  // Front element
  'M448 104Q512 168 512 256T448 408Z',
].join('');

interface LensGlyphProps {
  size: number;
  color: string;
}

export function LensGlyph({ size, color }: LensGlyphProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 512 512" aria-hidden>
      <Path d={LENS_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
