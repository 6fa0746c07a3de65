import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { passTime } from './renderApp';

export const setAppState = (state) =>
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, on]) => on(state)));

export async function returnToApp() {
  setAppState('active');
  await passTime(50);
}
