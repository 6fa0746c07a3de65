import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { passTime } from './renderApp';

export async function returnToApp() {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, on]) => on('active')));
  await passTime(50);
}
