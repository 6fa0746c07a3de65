import { startTransition, useEffect, useState } from 'react';

import { useUserData } from '@/stores/userData';
import type { UserData } from '@/types/userData';

/** For summaries: they follow a change a moment later, so they never delay the answer to a tap. */
export function useUnhurriedData(): UserData {
  const [data, setData] = useState(useUserData.getState().data);
  useEffect(() => {
    const follow = (): void => startTransition(() => setData(useUserData.getState().data));
    follow();
    return useUserData.subscribe(follow);
  }, []);
  return data;
}
