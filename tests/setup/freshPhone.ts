import { fakeStorage } from '../fakes/asyncStorage';

jest.mock('zustand', () => jest.requireActual('./zustand'));

beforeEach(() => {
  fakeStorage.reset();
});
