import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { usePlanBrowserExits } from './usePlanBrowserExits';

interface LeaveQuestion {
  leave: () => void;
  stay: () => void;
}

/** Holds back any way of leaving the screen, and returns the two answers while one is due. */
export function usePlanLeaveGuard(
  isChanged: boolean,
  isSaved: () => boolean,
  tryToLeave: () => void
): LeaveQuestion | null {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  // Asked at the moment of leaving, so that a save need not wait for a render to get past.
  usePreventRemove(isChanged, ({ data: { action } }) =>
    isSaved() ? navigation.dispatch(action) : setHeldBack(action)
  );
  usePlanBrowserExits(isChanged, tryToLeave);

  if (!heldBack) return null;
  return {
    stay: () => setHeldBack(null),
    leave() {
      setHeldBack(null);
      navigation.dispatch(heldBack);
    },
  };
}
