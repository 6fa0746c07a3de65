import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { OpenSession } from '@/hooks/useSession';
import { useSessionStatus } from '@/hooks/useSessionStatus';

import { SessionItem } from './SessionItem';

export function SessionView({ session, items, canFinish }: OpenSession): ReactElement {
  const [index, setIndex] = useState(0);
  const changeStatus = useSessionStatus();
  const item = items.at(index);
  const markDone = async (): Promise<void> => {
    if (await changeStatus(session.id, 'done')) router.dismissTo('/calendar');
  };
  return (
    <Screen
      header={<PushedHeader title={session.name} parent="/calendar" />}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            title="Previous"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          {item ? (
            <Button title="Next" onPress={() => setIndex(index + 1)} />
          ) : (
            <Button title="Mark done" disabled={!canFinish} onPress={() => void markDone()} />
          )}
        </ButtonRow>
      }
    >
      <ScrollBody key={index}>
        {item ? (
          <SessionItem item={item} />
        ) : (
          <EmptyState
            icon="checkmark-circle-outline"
            title={canFinish ? 'Practice complete' : 'End of the preview'}
            sentence={canFinish ? undefined : 'You can mark this session done on its day.'}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
