import type { ReactElement } from 'react';

import { RootStack } from '@/components/shell/RootStack';
import { StartGate } from '@/components/shell/StartGate';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { preloadFonts } from '@/hooks/useAppFonts';
import { useSetting } from '@/hooks/useSetting';
import { loadStoredData } from '@/hooks/useStoredData';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// Begun here, so that both run while the router draws its frame.
preloadFonts();
loadStoredData();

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
