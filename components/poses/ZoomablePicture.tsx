import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FullScreen } from '@/components/ui/FullScreen';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/theme';

import { PoseImage, type Pictured } from './PoseImage';

interface ZoomablePictureProps {
  title: string;
  picture: Pictured;
  mirrored: boolean;
}

export function ZoomablePicture({ title, picture, mirrored }: ZoomablePictureProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        label={`Enlarge picture. ${picture.imageDescription}`}
        onPress={() => setOpen(true)}
      >
        <PoseImage pose={picture} size="large" mirrored={mirrored} />
        <View style={styles.corner}>
          <Icon name="expand-outline" size={20} color="onTile" />
        </View>
      </Tappable>
      {open && (
        <FullScreen title={title} onClose={() => setOpen(false)}>
          <ScrollView maximumZoomScale={3} contentContainerStyle={styles.page}>
            <PoseImage pose={picture} size="large" mirrored={mirrored} style={styles.whole} />
          </ScrollView>
        </FullScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.md, right: space.md },
  page: { flexGrow: 1 },
  whole: { flex: 1, height: 'auto', borderRadius: 0 },
});
