import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorRole } from '../../theme/palette';
import { useColors } from '../../theme/theme-context';

const SIZE = 160;
const OUTER_RADIUS = SIZE / 2;
const THICKNESS = 22;

interface Slice {
  value: number;
  color: ColorRole;
}

const layOutSlices = pie<Slice>()
  .value(slice => slice.value)
  .padAngle(0.03);
const drawSlice = arc<PieArcDatum<Slice>>()
  .innerRadius(OUTER_RADIUS - THICKNESS)
  .outerRadius(OUTER_RADIUS)
  .cornerRadius(4);

/** Decorative: the rows beside it give the same figures as text. */
export function RingChart({
  slices,
  children,
}: {
  slices: Slice[];
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.chart}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${SIZE} ${SIZE}`}
        style={styles.ring}
      >
        {layOutSlices(slices).map(slice => (
          <Path
            key={slice.index}
            d={drawSlice(slice) ?? ''}
            fill={colors[slice.data.color]}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    marginVertical: 8,
  },
  ring: { position: 'absolute' },
});
