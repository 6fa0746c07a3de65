import { fakeStorage } from '../fakes/asyncStorage';
import { fakeNotifications } from '../fakes/notifications';

jest.mock('zustand', () => jest.requireActual('./zustand'));

beforeEach(() => {
  fakeStorage.reset();
  fakeNotifications.reset();
});
