import { useCallback } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { describeError } from '@/utils/errors';

/** Waits for a write, toasts its failure, and says whether it worked. */
export function useAttempt(): (work: Promise<unknown>) => Promise<boolean> {
  const showToast = useToast();
  return useCallback(
    async (work) => {
      try {
        await work;
        return true;
      } catch (error) {
        const { title, sentence } = describeError(error);
        showToast({ text: `${title}. ${sentence}`, tone: 'error' });
        return false;
      }
    },
    [showToast]
  );
}
