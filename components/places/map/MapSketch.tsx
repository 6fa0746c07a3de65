import type { ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { useColors } from '@/contexts/ThemeContext';
import { useSetting } from '@/hooks/useSetting';
import { sketch } from '@/rules/places/framing';
import { fonts } from '@/theme';

import type { MapProps } from './mapProps';

const WIDTH = 320;
const HEIGHT = 180;

/** You and the places to scale, with north and a scale bar. */
export function MapSketch({
  places,
  position,
}: Pick<MapProps, 'places' | 'position'>): ReactElement | null {
  const colors = useColors();
  const [unit] = useSetting('unit');
  if (!position) return null;
  const {
    spots: [you, ...others],
    bar,
  } = sketch([position, ...places], WIDTH, HEIGHT, unit);
  const label = {
    fill: colors.text,
    fontFamily: fonts.semibold,
    fontSize: 12,
    textAnchor: 'middle',
  } as const;
  const only = others.length === 1 ? others[0] : undefined;
  const youBelow = !only || you.y >= only.y;
  return (
    <Svg
      testID="map-sketch"
      role="img"
      aria-label="A sketch of where you and the studios are"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      width="100%"
      height="100%"
    >
      {only && (
        <Path
          d={`M${you.x} ${you.y}L${only.x} ${only.y}`}
          stroke={colors.hint}
          strokeDasharray="4 4"
        />
      )}
      {others.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={6} fill={colors.error} />
      ))}
      <Circle
        cx={you.x}
        cy={you.y}
        r={7}
        fill={colors.accent}
        stroke={colors.onFill}
        strokeWidth={2}
      />
      <Text {...label} x={you.x} y={you.y + (youBelow ? 21 : -12)}>
        You
      </Text>
      {only && (
        <Text {...label} x={only.x} y={only.y + (youBelow ? -12 : 21)}>
          Studio
        </Text>
      )}
      <Path d={`M${WIDTH - 16} 20l6 16l-6 -4l-6 4z`} fill={colors.second} />
      <Text {...label} x={WIDTH - 16} y={15}>
        N
      </Text>
      <Path
        d={`M8 ${HEIGHT - 10}v4h${bar.length}v-4`}
        fill="none"
        stroke={colors.second}
        strokeWidth={2}
      />
      <Text {...label} textAnchor="start" x={8} y={HEIGHT - 14}>
        {bar.text}
      </Text>
    </Svg>
  );
}
