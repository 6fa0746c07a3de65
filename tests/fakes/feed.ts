import { getNetworkStateAsync } from './network';
import { rssOf } from './rss';

const initial = () => ({
  status: 200,
  body: rssOf({ title: 'Why beginners stretch' }),
  requests: [] as string[],
});

/** Takes the place of `fetch`, so that no screen test reaches the network. */
export const fakeFeed = {
  ...initial(),
  reset() {
    Object.assign(fakeFeed, initial());
    globalThis.fetch = async (address) => {
      fakeFeed.requests.push(String(address));
      if (!(await getNetworkStateAsync()).isConnected)
        throw new TypeError('Network request failed');
      const { status, body } = fakeFeed;
      return {
        status,
        ok: status === 200,
        headers: new Map(),
        text: async () => body,
      } as unknown as Response;
    };
  },
};
