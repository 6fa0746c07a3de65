import { SplashScreen } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useStoredData } from '@/hooks/useStoredData';

void SplashScreen.preventAutoHideAsync();

const PROBLEMS = {
  newer: {
    title: 'Update the app',
    sentence:
      'Your plans were saved by a newer version. They are untouched, and will open once you update.',
  },
  unreadable: {
    title: 'Your plans could not be read',
    sentence: 'Nothing has been changed. Try again, or restart your phone.',
  },
};

/** Holds the splash until fonts and stored data are read, so no screen shows a false blank. */
export function StartGate({ children }: { children: ReactNode }): ReactElement | null {
  const fontsReady = useAppFonts();
  const { status, notice, retry, dismissNotice } = useStoredData();
  const waiting = !fontsReady || status === 'loading';

  useEffect(() => {
    if (!waiting) void SplashScreen.hideAsync();
  }, [waiting]);

  if (waiting) return null;
  if (status !== 'ready') {
    return (
      <Screen>
        <ScrollBody>
          <EmptyState icon="lock-closed-outline" {...PROBLEMS[status]}>
            <Button title="Try again" onPress={retry} />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <>
      {children}
      {notice !== null && (
        <Dialog
          icon="medkit-outline"
          tone="caution"
          title="About your saved data"
          sentence={notice}
          onClose={dismissNotice}
          buttons={<Button title="OK" onPress={dismissNotice} />}
        />
      )}
    </>
  );
}
