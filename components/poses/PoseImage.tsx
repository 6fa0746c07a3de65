import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { usePicture, type PictureSize } from '@/hooks/useCatalogue';
import { radius } from '@/theme';
import type { Pose } from '@/types/pose';

export type Pictured = Pick<Pose, 'imageAsset' | 'imageDescription'>;

interface PoseImageProps {
  pose: Pictured;
  size: PictureSize;
  /** The second side of a two-sided pose. */
  mirrored?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PoseImage({ pose, size, mirrored, style }: PoseImageProps): ReactElement {
  const styles = useStyles();
  // A thumbnail always stands beside the name, so a screen reader passes over it.
  const described = size === 'large';
  return (
    <View style={[styles.tile, styles[size], style]}>
      <Image
        testID={mirrored ? 'pose-image-mirrored' : 'pose-image'}
        source={usePicture(pose.imageAsset, size)}
        accessible={described}
        accessibilityLabel={described ? pose.imageDescription : ''}
        recyclingKey={pose.imageAsset}
        contentFit="contain"
        style={[styles.image, mirrored && styles.mirrored]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { backgroundColor: colors.tile, overflow: 'hidden' },
  thumb: { width: 76, height: 76, borderRadius: radius.md },
  large: { width: '100%', height: 320, borderRadius: radius.lg },
  image: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
