import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconLine } from '@/components/ui/IconLine';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { bodyStyles, ScrollBody } from '@/components/ui/ScrollBody';
import { usePracticeId, useSequence } from '@/hooks/useRoutines';
import { formatPoseCount } from '@/rules/plans/poseCount';
import type { Routine } from '@/types/routine';

import { ScheduleSheet } from './ScheduleSheet';
import { SequenceList } from './SequenceList';

export function RoutineScreen({ routine }: { routine: Routine }): ReactElement {
  const { items, length } = useSequence(routine.items);
  const practiceId = usePracticeId(routine);
  const [isScheduling, setScheduling] = useState(false);
  return (
    <Screen
      header={<PushedHeader title="Routine" parent="/routines" />}
      footer={
        <ButtonRow>
          <Button title="Schedule" variant="outlined" onPress={() => setScheduling(true)} />
          <Button title="Practise now" onPress={() => router.navigate(`/session/${practiceId}`)} />
        </ButtonRow>
      }
    >
      <ScrollBody contentContainerStyle={bodyStyles.list}>
        <AppText role="heading" variant="title">
          {routine.name}
        </AppText>
        <AppText color="second">{routine.summary}</AppText>
        <IconLine icon="time-outline" text={`${length} · ${formatPoseCount(items.length)}`} />
        <SequenceList items={items} />
      </ScrollBody>
      {isScheduling && (
        <ScheduleSheet template={routine} items={items} onClose={() => setScheduling(false)} />
      )}
    </Screen>
  );
}
