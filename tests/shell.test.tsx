import { screen } from '@testing-library/react-native';

import * as catalogue from '@/services/catalogue';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { press } from '@/tests/support/press';
import { renderApp } from '@/tests/support/renderApp';

test('storage that cannot be read is not shown as an empty install', async () => {
  fakeStorage.failReads();
  await renderApp('/calendar');
  expect(screen.getByText('Your plans could not be read')).toBeOnTheScreen();

  fakeStorage.recover();
  await press('Try again');
  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});

test('a crash shows a way back instead of a blank screen', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(catalogue, 'pictureOf').mockImplementation(() => {
    throw new Error('broken picture');
  });
  await renderApp('/');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  broken.mockRestore();
  await press('Try again');
  expect(screen.getByTestId('pose-search')).toBeOnTheScreen();
  quiet.mockRestore();
});
