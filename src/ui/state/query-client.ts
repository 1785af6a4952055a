import { QueryClient } from '@tanstack/react-query';

/**
 * Every query reads local data, so it runs offline and is not retried. An unobserved result is evicted at once,
 * so a screen never opens with stale values and the text of a deleted scan does not stay in the cache.
 */
export function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}
