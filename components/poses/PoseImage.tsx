import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { usePicture, type PictureSize } from '@/hooks/useCatalogue';
import { radius } from '@/theme';
import type { Pose } from '@/types/pose';

export type Pictured = Pick<Pose, 'imageAsset' | 'imageDescription'>;

export const THUMB = { width: 76, height: 76, borderRadius: radius.md };

interface PoseImageProps {
  pose: Pictured;
  size: PictureSize;
  /** The second side of a two-sided pose. */
  mirrored?: boolean;
  style?: StyleProp<ImageStyle>;
}

export function PoseImage({ pose, size, mirrored, style }: PoseImageProps): ReactElement {
  const styles = useStyles();
  // A thumbnail always stands beside the name, so a screen reader passes over it.
  const described = size === 'large';
  return (
    <Image
      testID={mirrored ? 'pose-image-mirrored' : 'pose-image'}
      source={usePicture(pose.imageAsset, size)}
      accessible={described}
      accessibilityLabel={described ? pose.imageDescription : ''}
      recyclingKey={pose.imageAsset}
      contentFit="contain"
      style={[styles.tile, styles[size], style, mirrored && styles.mirrored]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { backgroundColor: colors.tile, overflow: 'hidden' },
  thumb: THUMB,
  large: { width: '100%', height: 320, borderRadius: radius.lg },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
