import { QueryClient } from '@tanstack/react-query';

/** In memory only. A failed request falls back to the offline copy, so it neither waits nor retries. */
export const queries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
