import { create } from 'zustand';

/** True while a search field has the keyboard, so that work nobody waits for can stand back. */
export const useIsTyping = create(() => false);
