import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/contexts/ThemeContext';
import { useSetting } from '@/hooks/useSetting';
import { sketch, type Sketch } from '@/rules/places/framing';
import { radius } from '@/theme';

import type { MapProps } from './mapProps';

type Spot = Sketch['spots'][number];

const DOT = 14;
const LABEL_WIDTH = 80;

const lineBetween = (a: Spot, b: Spot): ViewStyle => {
  const width = Math.hypot(b.x - a.x, b.y - a.y);
  const rotate = `${Math.atan2(b.y - a.y, b.x - a.x)}rad`;
  return { width, left: (a.x + b.x - width) / 2, top: (a.y + b.y) / 2, transform: [{ rotate }] };
};

/** You and the places to scale, with north and a scale bar. */
export function MapSketch({
  places,
  position,
}: Pick<MapProps, 'places' | 'position'>): ReactElement | null {
  const styles = useStyles();
  const [unit] = useSetting('unit');
  const [size, setSize] = useState({ width: 320, height: 180 });
  if (!position) return null;
  const { spots, bar } = sketch([position, ...places], size.width, size.height, unit);
  const [you, ...others] = spots;
  const only = others.length === 1 ? others[0] : undefined;
  const youBelow = !only || you.y >= only.y;
  const label = (text: string, { x, y }: Spot, isBelow: boolean): ReactElement => (
    <AppText
      variant="tag"
      centred
      maxFontSizeMultiplier={1}
      style={[styles.label, { left: x, top: y + (isBelow ? 8 : -26) }]}
    >
      {text}
    </AppText>
  );
  return (
    <View
      testID="map-sketch"
      accessible
      role="img"
      aria-label="A sketch of where you and the studios are"
      // A covered screen reports no size at all.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setSize(layout)
      }
      style={styles.paper}
    >
      {only && <View style={[styles.line, lineBetween(you, only)]} />}
      {others.map(({ x, y }, index) => (
        <View key={index} style={[styles.dot, { left: x, top: y }]} />
      ))}
      <View style={[styles.dot, styles.you, { left: you.x, top: you.y }]} />
      {label('You', you, youBelow)}
      {only && label('Studio', only, !youBelow)}
      <View style={styles.north}>
        <AppText variant="tag">N</AppText>
        <Icon name="arrow-up" size={16} />
      </View>
      <View style={styles.scale}>
        <AppText variant="tag">{bar.text}</AppText>
        <View style={[styles.bar, { width: bar.length }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: { flex: 1 },
  line: { position: 'absolute', height: 1, backgroundColor: colors.hint },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.error,
  },
  you: { backgroundColor: colors.accent },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  north: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  scale: { position: 'absolute', bottom: 0, left: 0 },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.second },
}));
