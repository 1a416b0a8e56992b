import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../theme/palette';
import { useColors } from '../../theme/theme-context';
import { BrandMark } from './brand-mark';
import { DroneGlyph } from './drone-glyph';
import { LensGlyph } from './lens-glyph';

const OWN_GLYPHS = { brand: BrandMark, drone: DroneGlyph, lens: LensGlyph };

export type IconName = FontAwesome6SolidIconName | keyof typeof OWN_GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

function isOwnGlyph(name: IconName): name is keyof typeof OWN_GLYPHS {
  return name in OWN_GLYPHS;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 18,
  color = 'text',
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      {renderGlyph({ name, size, color: useColors()[color] })}
    </View>
  );
}

/** Also Paper's icon renderer, so its components take the same names. */
export function renderGlyph({
  name,
  size,
  color,
}: {
  name: IconName;
  size: number;
  color: string;
}): ReactElement {
  if (isOwnGlyph(name)) {
    const Glyph = OWN_GLYPHS[name];
    return <Glyph size={size} color={color} />;
  }
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={color}
    />
  );
}
