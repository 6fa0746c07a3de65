import { startTransition, useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 300;

/** `value` as it was before `text` began to change, until the typing pauses. */
export function useHeldWhileTyping<Value>(value: Value, text: string): Value {
  const [held, setHeld] = useState({ value, text });
  useEffect(() => {
    if (held.value === value && held.text === text) return;
    const release = (): void => startTransition(() => setHeld({ value, text }));
    const timer = setTimeout(release, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [held, value, text]);
  return held.text === text ? value : held.value;
}
