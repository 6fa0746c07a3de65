import { fireEvent, screen } from '@testing-library/react-native';

import { passTime } from './renderApp';

/** Presses a control by its spoken name, and lets whatever it starts finish. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}
