import { useCallback } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { shareText } from '@/services/share';

import { useAttempt } from './useAttempt';

export function useShare(): (message: string) => void {
  const attempt = useAttempt();
  const showToast = useToast();
  return useCallback(
    (message) =>
      void attempt(
        shareText(message).then((how) => how === 'copied' && showToast({ text: 'Copied' }))
      ),
    [attempt, showToast]
  );
}
