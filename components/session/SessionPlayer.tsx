import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { usePlayer } from '@/hooks/usePlayer';
import { useSavedPlace } from '@/hooks/usePlayerResume';
import type { OpenSession } from '@/hooks/useSession';
import { currentBeat } from '@/rules/session/player';
import type { ResumePoint } from '@/rules/session/resume';

import { PlayerControls } from './PlayerControls';
import { PlayerStage } from './PlayerStage';
import { SessionEnd } from './SessionEnd';
import { SessionProgress } from './SessionProgress';

interface SessionPlayerProps extends OpenSession {
  from?: ResumePoint;
}

export function SessionPlayer({ from, ...open }: SessionPlayerProps): ReactElement {
  const { session, items, canFinish } = open;
  const [state, send] = usePlayer(items, from);
  const [easierItem, setEasierItem] = useState<number>();
  useSavedPlace(canFinish ? session.id : undefined, items, state);

  const beat = currentBeat(state);
  if (!beat) {
    const seconds = state.totalTime.banked / 1000;
    return <SessionEnd {...open} seconds={seconds} onPrevious={() => send({ type: 'previous' })} />;
  }
  const easier = easierItem === beat.item;
  return (
    <Screen
      header={
        <PushedHeader title={session.name} parent="/calendar">
          <AppText variant="label" color="second">
            {beat.item + 1} of {items.length}
          </AppText>
        </PushedHeader>
      }
      footer={
        <>
          {state.paused === 'away' && (
            <Banner icon="pause-circle-outline" text="Paused while you were away." />
          )}
          <PlayerControls
            beat={beat}
            paused={state.paused !== null}
            easier={easier}
            onToggleEasier={() => setEasierItem(easier ? undefined : beat.item)}
            send={send}
          />
        </>
      }
    >
      {state.paused !== 'away' && <StayAwake />}
      <SessionProgress current={beat.item} count={items.length} />
      <PlayerStage key={beat.item} state={state} beat={beat} items={items} easier={easier} />
    </Screen>
  );
}

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
