import type { ReactElement } from 'react';

import { VoiceChoice } from '@/components/settings/VoiceChoice';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { usePoseFinder } from '@/hooks/useCatalogue';
import { useConditions } from '@/hooks/useConditions';
import { useResumePoint } from '@/hooks/usePlayerResume';
import type { OpenSession } from '@/hooks/useSession';
import { useSetting } from '@/hooks/useSetting';
import { estimateSeconds, formatMinutes } from '@/rules/session/duration';
import { propsNeeded } from '@/rules/session/props';
import type { ResumePoint } from '@/rules/session/resume';
import { counted } from '@/utils/plural';

import { OverviewRow } from './OverviewRow';

interface SessionOverviewProps extends OpenSession {
  onStart: (from?: ResumePoint) => void;
}

export function SessionOverview({
  session,
  items,
  canFinish,
  onStart,
}: SessionOverviewProps): ReactElement {
  const point = useResumePoint(session.id, items);
  const [voice] = useSetting('voice');
  const findPose = usePoseFinder();
  const conditions = useConditions();
  const props = propsNeeded(
    items.flatMap(({ poseId }) => findPose(poseId) ?? []),
    conditions
  );
  const minutes = formatMinutes(estimateSeconds(items, findPose, { voice, conditions }));
  return (
    <Screen
      header={<PushedHeader title={session.name} parent="/calendar" />}
      footer={
        point ? (
          <ButtonRow>
            <Button variant="outlined" title="Start over" onPress={() => onStart()} />
            <Button icon="play" title="Resume" onPress={() => onStart(point)} />
          </ButtonRow>
        ) : (
          <Button icon="play" title="Start" onPress={() => onStart()} />
        )
      }
    >
      <ScrollBody>
        <AppText variant="title">
          {counted(items.length, 'pose')} · about {minutes}
        </AppText>
        {point && (
          <Banner
            icon="bookmark-outline"
            text={
              point.item < items.length
                ? `You stopped at pose ${point.item + 1} of ${items.length}.`
                : 'You reached the end. Resume to mark it done.'
            }
          />
        )}
        {!canFinish && (
          <Banner text="This is a preview." detail="You can mark it done on its day." />
        )}
        <AppText color="second">
          Put your phone where you can see it. After Start, the session runs by itself. Come out of
          any pose that hurts.
        </AppText>
        {props.length > 0 && (
          <Banner icon="cube-outline" text={`Have within reach: ${props.join(', ')}`} />
        )}
        <VoiceChoice />
        {items.map((item, index) => (
          <OverviewRow key={index} item={item} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
