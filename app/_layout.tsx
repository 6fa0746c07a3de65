import type { ReactElement } from 'react';

import { RootStack } from '@/components/shell/RootStack';
import { StartGate } from '@/components/shell/StartGate';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useSetting } from '@/hooks/useSetting';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// The router supplies the safe-area provider, outside the crash boundary.
export default function RootLayout(): ReactElement {
  const [theme] = useSetting('theme');
  return (
    <ThemeProvider preference={theme}>
      <ToastProvider>
        <StartGate>
          <RootStack />
        </StartGate>
      </ToastProvider>
    </ThemeProvider>
  );
}
