import { act, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { openBrowserAsync } from 'expo-web-browser';

import { readFeed } from '@/services/news/feeds';
import { removeAllCaches } from '@/services/storage/cache';
import { fakeFeed } from '@/tests/fakes/feed';
import { fakeNetwork } from '@/tests/fakes/network';
import { rssOf } from '@/tests/fakes/rss';
import { press } from '@/tests/support/press';
import { passTime, renderApp } from '@/tests/support/renderApp';

const FIRST = 'Why beginners stretch';
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function openNews(time = '04T06:00') {
  await renderApp('/news', { now: `2027-01-${time}:00Z` });
  await passTime(50);
}

async function pull() {
  act(() => screen.getByTestId('news-list').props.refreshControl.props.onRefresh());
  await passTime(50);
}

test('Acceptance check 11: News offline', async () => {
  await openNews();
  expect(fakeFeed.requests).toEqual([
    'https://news.google.com/rss/search?q=yoga&hl=en-US&gl=US&ceid=US:en',
  ]);
  act(() => fakeNetwork.setOnline(false));
  await pull();
  for (const text of [FIRST, 'Offline', 'Updated 06:00', /without a connection/]) shows(text);
});

test('with nothing stored it says "You\'re offline", and loads on reconnect', async () => {
  fakeNetwork.setOnline(false);
  await openNews();
  shows("You're offline");
  act(() => fakeNetwork.setOnline(true));
  await passTime(50);
  shows(FIRST);
});

test.each([rssOf({ title: 'Cut' }).slice(0, -12), rssOf(), '<html><body>Sorry</body></html>'])(
  'a bad answer keeps the stored feed, with a toast: %#',
  async (body) => {
    await openNews();
    fakeFeed.body = body;
    await pull();
    shows(/The news service failed/);
    await openNews();
    shows(FIRST);
  }
);

test('a feed is fetched again after an hour or a clock moved back, and new stories are marked', async () => {
  await openNews();
  await openNews('04T06:59');
  expect(fakeFeed.requests).toHaveLength(1);
  fakeFeed.body = rssOf(
    { title: FIRST },
    { title: 'Fresh', date: 'Tue, 05 Jan 2027 05:00:00 GMT' }
  );
  await openNews('05T07:00');
  for (const text of ['New', 'Today', 'Yesterday', 'Example Post · 2 hours ago']) shows(text);
  await openNews('04T01:00');
  expect(fakeFeed.requests).toHaveLength(3);
  expect(screen.queryByText('New')).toBeNull();
});

test('a busy service is left alone for a while, but a pull always tries', async () => {
  await openNews();
  fakeFeed.status = 429;
  await openNews('05T07:00');
  shows('Updated 06:00, Mon 4 Jan');
  await openNews('05T07:00');
  expect(fakeFeed.requests).toHaveLength(2);
  await pull();
  await openNews('05T07:01');
  expect(fakeFeed.requests).toHaveLength(3);
  await openNews('05T07:03');
  expect(fakeFeed.requests).toHaveLength(4);
});

test('a story opens and stays read, and a saved one outlives the caches', async () => {
  await openNews();
  await press(FIRST, 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^https:\/\/example.com\/Why/)
  );
  await press(/^Save for later/, 'checkbox');
  await passTime(50);
  await openNews();
  expect(screen.getByRole('link', { name: `${FIRST}, read` })).toBeOnTheScreen();

  await act(removeAllCaches);
  act(() => fakeNetwork.setOnline(false));
  await openNews();
  await press('Saved', 'radio');
  await passTime(50);
  shows(FIRST);
});

test('the daily task is registered, and stores both topics', async () => {
  await openNews();
  const [name, options] = jest.mocked(registerTaskAsync).mock.lastCall;
  expect(options).toEqual({ minimumInterval: 1440 });
  const run = jest
    .requireMock('expo-task-manager')
    .tasks.get(name)()
    .then(() => readFeed('fitness'));
  await passTime(50);
  expect((await run).items).toHaveLength(1);
});

test('a feed that never answers is given up after 15 seconds', async () => {
  globalThis.fetch = () => new Promise(() => {});
  await renderApp('/news');
  await passTime(14_000);
  expect(screen.getByText('Loading the news')).toBeOnTheScreen();
  await passTime(2000);
  expect(screen.getByText('The news could not be loaded')).toBeOnTheScreen();
});
