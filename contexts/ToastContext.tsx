import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

export interface ToastMessage {
  text: string;
  tone?: 'success' | 'error' | 'caution';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: ToastMessage | null) => void;

const BRIEF_MS = 3500;
const LONG_MS = 7000;

// Two contexts, so that showing a toast does not render everyone who can show one.
const ShowContext = createContext<ShowToast>(() => {});
const CurrentContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const needsTime = toast.action || toast.tone === 'error' || toast.tone === 'caution';
    const timer = setTimeout(() => setToast(null), needsTime ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowContext value={setToast}>
      <CurrentContext value={toast}>{children}</CurrentContext>
    </ShowContext>
  );
}

/** Shows a toast in place of the current one; null hides it. */
export const useToast = (): ShowToast => useContext(ShowContext);

export const useCurrentToast = (): ToastMessage | null => useContext(CurrentContext);
