import { useEffect } from 'react';

/**
 * The router cannot hold back the browser's own buttons. Closing or reloading gets the browser's
 * question, and its Back becomes `onBack` where the Navigation API lets a page cancel it.
 */
export function usePlanBrowserExits(isGuarded: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isGuarded) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener(
      'navigate',
      (event) => {
        if (event.navigationType !== 'traverse' || !event.cancelable) return;
        event.preventDefault();
        onBack();
      },
      { signal }
    );
    return () => listening.abort();
  }, [isGuarded, onBack]);
}
