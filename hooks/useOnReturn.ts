import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Calls back when the screen gains focus, and each time the app returns to it. */
export function useOnReturn(callback: () => void): void {
  useFocusEffect(
    useCallback(() => {
      callback();
      const listener = AppState.addEventListener('change', (state) => {
        if (state === 'active') callback();
      });
      return () => listener.remove();
    }, [callback])
  );
}
