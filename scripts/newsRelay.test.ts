import { once } from 'node:events';
import { createServer } from 'node:http';

import { download, feedAddress } from '@/services/news/download';

import { relayNews } from './newsRelay';

jest.mock('react-native', () => ({ Platform: { OS: 'web' } }));

const servers = [];
async function serve(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
afterAll(() => servers.forEach((server) => server.close().closeAllConnections()));

test('the relay passes on the feed, and nothing else', async () => {
  const upstream = await serve((request, response) => response.end(request.url));
  const relay = await serve(relayNews(upstream, (_, response) => response.end('not relayed')));
  expect(await download(relay + feedAddress('fitness'))).toBe(feedAddress('fitness'));
  expect(await download(relay + feedAddress('other'))).toBe('not relayed');
});

test('a busy answer says how long to wait', async () => {
  const busy = await serve((_, response) =>
    response.writeHead(503, { 'Retry-After': '120' }).end()
  );
  await expect(download(busy)).rejects.toMatchObject({ retryAfterMs: 120_000 });
});

test.each([{}, { 'Content-Length': 2_000_001 }])(
  'an answer over 2 MB is refused: %j',
  async (headers) => {
    const large = await serve((_, response) =>
      response.writeHead(200, headers).end('x'.repeat(2_000_001))
    );
    await expect(download(large)).rejects.toThrow('over 2 MB');
  }
);
