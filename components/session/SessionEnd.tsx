import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { goBack, PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useFinish } from '@/hooks/usePlayerResume';
import type { OpenSession } from '@/hooks/useSession';
import { formatMinutes } from '@/rules/session/duration';
import { space } from '@/theme';

interface SessionEndProps extends OpenSession {
  seconds: number;
  onPrevious: () => void;
}

export function SessionEnd({
  session,
  canFinish,
  seconds,
  onPrevious,
}: SessionEndProps): ReactElement {
  const finish = useFinish();
  const markDone = async (): Promise<void> => {
    if (await finish(session.id, seconds)) router.dismissTo('/calendar');
  };
  return (
    <Screen
      header={<PushedHeader title={session.name} parent="/calendar" />}
      footer={
        <ButtonRow>
          <Button variant="outlined" title="Previous" onPress={onPrevious} />
          {canFinish ? (
            <Button title="Mark done" onPress={() => void markDone()} />
          ) : (
            <Button title="Close" onPress={() => goBack('/calendar')} />
          )}
        </ButtonRow>
      }
    >
      <ScrollBody contentContainerStyle={styles.body}>
        <View style={styles.summary}>
          <Icon name="checkmark-circle" size={120} color={canFinish ? 'success' : 'accent'} />
          <AppText role="heading" aria-level={2} variant="display" centred>
            {canFinish ? 'Practice complete' : 'End of the preview'}
          </AppText>
          <AppText variant="heading" color="second" centred>
            {canFinish
              ? `${formatMinutes(seconds)} on the mat`
              : 'You can mark this session done on its day.'}
          </AppText>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  summary: { alignItems: 'center', gap: space.md },
});
