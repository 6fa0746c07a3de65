import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PoseImage } from '@/components/poses/PoseImage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Tappable } from '@/components/ui/Tappable';
import { usePose } from '@/hooks/useCatalogue';
import { space } from '@/theme';
import type { Template } from '@/types/routine';

interface TemplateCardProps {
  template: Template;
  length: string;
  /** An upright card for a horizontal shelf, without the summary. */
  onShelf?: boolean;
}

export function TemplateCard({ template, length, onShelf }: TemplateCardProps): ReactElement {
  const cover = usePose(template.coverPoseId);
  return (
    <Tappable
      label={`${template.name}, ${length}`}
      onPress={() => router.navigate(`/routine/${template.id}`)}
    >
      <Card style={onShelf ? styles.upright : styles.wide}>
        {cover && (
          <PoseImage
            pose={cover}
            size="thumb"
            style={onShelf ? styles.uprightPicture : styles.widePicture}
          />
        )}
        <View style={onShelf ? styles.uprightWords : styles.wideWords}>
          <AppText variant={onShelf ? 'label' : 'subheading'}>{template.name}</AppText>
          {!onShelf && (
            <AppText variant="small" color="second">
              {template.summary}
            </AppText>
          )}
          <IconLine icon="time-outline" text={length} />
        </View>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  upright: { flexGrow: 1, width: 148, gap: space.sm, padding: space.sm },
  uprightPicture: { width: '100%', height: 96 },
  uprightWords: { flexGrow: 1, justifyContent: 'space-between', gap: space.xs },
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  widePicture: { width: 96, height: 96 },
  wideWords: { flex: 1, gap: space.xs },
});
