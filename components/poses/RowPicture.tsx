import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import type { Pose } from '@/types/pose';

import { PoseImage, THUMB } from './PoseImage';

/**
 * The thumbnail of a row that is refilled. It follows the words in a render that yields to input,
 * and until then the last pose's picture is pushed out of the tile.
 */
export function RowPicture({ pose }: { pose: Pose }): ReactElement {
  const styles = useStyles();
  const drawn = useDeferredValue(pose);
  const picture = useMemo(() => <PoseImage pose={drawn} size="thumb" />, [drawn]);
  return <View style={[styles.tile, drawn !== pose && styles.empty]}>{picture}</View>;
}

const useStyles = themedStyles((colors) => ({
  tile: { ...THUMB, backgroundColor: colors.tile, overflow: 'hidden' },
  empty: { paddingTop: THUMB.height },
}));
