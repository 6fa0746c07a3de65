export const rssOf = (...items: { title: string; source?: string; date?: string }[]) =>
  `<?xml version="1.0"?><rss version="2.0"><channel>${items
    .map(
      ({ title, source = 'Example Post', date = 'Mon, 04 Jan 2027 05:00:00 GMT' }) =>
        `<item><title>${title} - ${source}</title><link>https://example.com/${encodeURIComponent(title + source)}</link><pubDate>${date}</pubDate><source url="https://example.com">${source}</source></item>`
    )
    .join('')}</channel></rss>`;
