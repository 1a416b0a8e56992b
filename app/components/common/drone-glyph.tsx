import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const DRONE_PATH = [
  // Rotors
  'M22 84H186a22 22 0 0 1 0 44H22a22 22 0 0 1 0-44Z',
  'M326 84H490a22 22 0 0 1 0 44H326a22 22 0 0 1 0-44Z',
  // Body, motors and legs
  'M72 148H136V196H168Q204 164 256 164T344 196H376V148H440V228Q440 260 408 260H382Q428 316 428 406a22 22 0 0 1-44 0Q384 324 336 278Q320 292 296 292H216Q192 292 176 278Q128 324 128 406a22 22 0 0 1-44 0Q84 316 130 260H104Q72 260 72 228Z',
  // Camera
  'M220 316H292Q320 316 320 344V400Q320 428 292 428H220Q192 428 192 400V344Q192 316 220 316Z',
  'M228 372a28 28 0 1 0 56 0a28 28 0 1 0-56 0Z',
].join('');

interface DroneGlyphProps {
  size: number;
  color: string;
}

export function DroneGlyph({ size, color }: DroneGlyphProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 512 512" aria-hidden>
      <Path d={DRONE_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
