import { QueryClient } from '@tanstack/react-query';

/** The library's defaults would repeat a login, and send an offline message later by itself. */
const REQUEST_OPTIONS = { retry: false, networkMode: 'always' } as const;

/** Holds the status of requests. Their data goes to the Redux store. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        ...REQUEST_OPTIONS,
        // With 0, a result counts as fresh after the clock is set back, and replaces the request.
        staleTime: -Infinity,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      // A finished mutation is dropped at once, because its variables can hold a password.
      mutations: { ...REQUEST_OPTIONS, gcTime: 0 },
    },
  });
}
