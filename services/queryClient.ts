import { QueryClient } from '@tanstack/react-query';

/** Passed to each query in place of a provider, which keeps the library out of start-up. */
export const queryClient = new QueryClient({
  // By default a query pauses offline with no error, and the screen could not say why.
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
});
