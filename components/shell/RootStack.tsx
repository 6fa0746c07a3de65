import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { Toast } from '@/components/ui/Toast';
import { useColors, useScheme } from '@/contexts/ThemeContext';
import { useReminderSync } from '@/hooks/useReminderSync';

export function RootStack(): ReactElement {
  useReminderSync();
  const contentStyle = { backgroundColor: useColors().page };
  return (
    <>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle }} />
      <Toast />
    </>
  );
}
