import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CautionBox } from '@/components/poses/CautionBox';
import { StepList } from '@/components/poses/StepList';
import { AppText } from '@/components/ui/AppText';
import { RING_SIZE } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { usePose } from '@/hooks/useCatalogue';
import { onSecondSide } from '@/rules/poses/sides';
import type { PlayerState } from '@/rules/session/player';
import type { Beat, SessionItem } from '@/rules/session/script';
import { space } from '@/theme';

import { Caption } from './Caption';
import { HoldRing } from './HoldRing';
import { StagePicture } from './StagePicture';
import { UpNext } from './UpNext';

interface PlayerStageProps {
  state: PlayerState;
  beat: Beat;
  items: readonly SessionItem[];
  easier: boolean;
}

/** Fills the screen, and scrolls only when the screen is small or the words are many. */
export function PlayerStage({ state, beat, items, easier }: PlayerStageProps): ReactElement {
  const listed = usePose(items[beat.item].poseId);
  const pose = listed && beat.secondSide ? onSecondSide(listed) : listed;
  const paused = state.paused !== null;
  const cautioning = beat.phase === 'intro' && pose !== undefined && pose.cautions.length > 0;
  return (
    <ScrollView testID="player-stage" tabIndex={0} contentContainerStyle={styles.stage}>
      {pose && (
        <>
          <AppText role="heading" aria-level={2} variant="display" centred style={styles.name}>
            {pose.nameEnglish}
          </AppText>
          <StagePicture pose={pose} secondSide={beat.secondSide} easier={easier} />
        </>
      )}
      <View style={styles.panel}>
        {cautioning && <CautionBox pose={pose} compact={!paused} />}
        <Row gap="lg" wrap style={styles.words}>
          {beat.phase === 'hold' && <HoldRing time={state.beatTime} lengthMs={state.lengthMs} />}
          <Caption beat={beat} paused={paused} unseen={cautioning}>
            {(beat.phase === 'hold' || beat.phase === 'exit') && (
              <UpNext
                otherSide={Boolean(pose?.twoSided) && !beat.secondSide}
                later={items.slice(beat.item + 1)}
              />
            )}
          </Caption>
        </Row>
      </View>
      {paused && pose && <StepList steps={pose.steps} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  name: { fontSize: 36, lineHeight: 42 },
  // One height for every phase, so that the picture does not jump.
  panel: { minHeight: RING_SIZE, justifyContent: 'center' },
  words: { justifyContent: 'center' },
});
