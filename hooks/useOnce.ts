import { useRef } from 'react';

/** Guards an action against a double tap. It may run again only if it says that it failed. */
export function useOnce(): (action: () => Promise<boolean>) => Promise<boolean> {
  const isTaken = useRef(false);
  return async (action) => {
    if (isTaken.current) return false;
    isTaken.current = true;
    return (isTaken.current = await action());
  };
}
