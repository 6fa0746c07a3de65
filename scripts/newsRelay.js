const { Readable } = require('node:stream');

const FEED = /^\/rss\/search\?q=(yoga|fitness)&hl=en-US&gl=US&ceid=US:en$/;

/** Google News sends no CORS header, so the development server fetches the two feeds for the browser. */
function relayNews(upstream, next) {
  return async (request, response, ...rest) => {
    if (!FEED.test(request.url)) return next(request, response, ...rest);
    try {
      const answer = await fetch(upstream + request.url, { signal: AbortSignal.timeout(15_000) });
      response.writeHead(answer.status, { 'Content-Type': 'text/plain; charset=utf-8' });
      Readable.fromWeb(answer.body)
        .on('error', () => response.destroy())
        .pipe(response);
    } catch {
      response.writeHead(502).end();
    }
  };
}

module.exports = { relayNews };
