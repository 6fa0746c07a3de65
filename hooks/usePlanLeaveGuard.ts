import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

interface LeaveQuestion {
  leave: () => void;
  stay: () => void;
}

/** Holds back any way of leaving the screen, and returns the two answers while one is due. */
export function usePlanLeaveGuard(hasUnsavedChanges: boolean): LeaveQuestion | null {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setHeldBack(data.action));

  // Closing or reloading a browser tab is outside navigation; the browser asks for us.
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedChanges]);

  if (!heldBack) return null;
  return {
    stay: () => setHeldBack(null),
    leave() {
      setHeldBack(null);
      navigation.dispatch(heldBack);
    },
  };
}
