import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { usePoseFinder } from '@/hooks/useCatalogue';
import { useConditions } from '@/hooks/useConditions';
import { ownCautionLevel } from '@/rules/poses/ownCautions';
import type { SessionItem } from '@/rules/session/script';
import { space } from '@/theme';

interface UpNextProps {
  otherSide: boolean;
  later: readonly SessionItem[];
}

export function UpNext({ otherSide, later }: UpNextProps): ReactElement {
  const findPose = usePoseFinder();
  const conditions = useConditions();
  // A pose to avoid is left out.
  const next = later
    .map(({ poseId }) => findPose(poseId))
    .find((pose) => pose && ownCautionLevel(pose, conditions) !== 'avoid');
  return (
    <View accessible style={styles.next}>
      <AppText variant="small" color="second">
        Up next
      </AppText>
      <AppText variant="subheading">
        {otherSide ? 'Other side' : (next?.nameEnglish ?? 'Finish')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ next: { marginTop: space.xs } });
