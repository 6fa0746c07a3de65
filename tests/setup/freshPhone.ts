import { fakeStorage } from '../fakes/asyncStorage';
import { fakeFeed } from '../fakes/feed';
import { fakeFiles } from '../fakes/files';
import { fakeLocation } from '../fakes/location';
import { fakeNetwork } from '../fakes/network';
import { fakeNotifications } from '../fakes/notifications';

jest.mock('zustand', () => jest.requireActual('./zustand'));

beforeEach(() => {
  fakeStorage.reset();
  fakeNetwork.reset();
  fakeFeed.reset();
  fakeFiles.reset();
  fakeLocation.reset();
  fakeNotifications.reset();
});
