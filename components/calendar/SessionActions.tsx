import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useSessionStatus, useTick } from '@/hooks/useSessionStatus';
import { canMarkDone } from '@/rules/schedule/sessions';
import { space } from '@/theme';
import type { Day } from '@/types/plan';
import type { Session } from '@/types/session';

interface SessionActionsProps {
  session: Session;
  today: Day;
}

export function SessionActions({ session, today }: SessionActionsProps): ReactElement {
  const changeStatus = useSessionStatus();
  const tick = useTick();
  const { id, name, status } = session;
  const done = status === 'done';
  const skipped = status === 'skipped';
  const toggleDone = (): void => void (done ? changeStatus(id, 'pending') : tick(session, today));
  return (
    <>
      {!done && (
        <Tappable
          label={`${skipped ? 'Undo skip' : 'Skip'}: ${name}`}
          onPress={() => void changeStatus(id, skipped ? 'pending' : 'skipped')}
          style={styles.action}
        >
          <Icon
            name={skipped ? 'arrow-undo-outline' : 'remove-circle-outline'}
            size={28}
            color={skipped ? 'accentText' : 'hint'}
          />
          <AppText variant="tag" color="second">
            {skipped ? 'Undo' : 'Skip'}
          </AppText>
        </Tappable>
      )}
      <Tappable
        role="checkbox"
        label={`Done: ${name}`}
        aria-checked={done}
        disabled={!done && !canMarkDone(session, today)}
        onPress={toggleDone}
        style={styles.action}
      >
        <Icon
          name={done ? 'checkbox' : 'square-outline'}
          size={28}
          color={done ? 'success' : 'hint'}
        />
        <AppText variant="tag" color="second">
          Done
        </AppText>
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
});
