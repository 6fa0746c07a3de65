import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ThemeProvider } from '@/contexts/ThemeContext';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ThemeProvider preference="system">
      <Screen>
        <ScrollBody>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            sentence="Your saved plans and history are untouched."
          >
            <Button title="Try again" onPress={() => void retry()} />
          </EmptyState>
        </ScrollBody>
      </Screen>
    </ThemeProvider>
  );
}
