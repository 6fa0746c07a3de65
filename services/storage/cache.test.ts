import * as v from 'valibot';

import { fakeStorage } from '@/tests/fakes/asyncStorage';

import { readCache, removeCache, writeCache } from './cache';

const Titles = v.array(v.string());

beforeEach(() => fakeStorage.reset());

test('a cache is written under its own key, read and removed', async () => {
  await writeCache('news', ['one']);
  expect(Object.keys(fakeStorage.contents())).toEqual(['cache/news']);
  expect(await readCache('news', Titles)).toEqual(['one']);
  await removeCache('news');
  expect(await readCache('news', Titles)).toBeNull();
});

test.each(['["on', '[1]'])('the damaged cache %s is a miss', async (text) => {
  fakeStorage.reset({ 'cache/news': text });
  expect(await readCache('news', Titles)).toBeNull();
});

test('failing storage never throws and leaves the old value', async () => {
  await writeCache('news', ['one']);
  fakeStorage.failReads();
  fakeStorage.failWrites();
  await writeCache('news', ['two']);
  await removeCache('news');
  expect(await readCache('news', Titles)).toBeNull();
  fakeStorage.recover();
  expect(await readCache('news', Titles)).toEqual(['one']);
});
