import { fakeStorage } from '../fakes/asyncStorage';
import { fakeNetwork } from '../fakes/network';
import { fakeNotifications } from '../fakes/notifications';

jest.mock('zustand', () => jest.requireActual('./zustand'));

beforeEach(() => {
  fakeStorage.reset();
  fakeNetwork.reset();
  fakeNotifications.reset();
});
