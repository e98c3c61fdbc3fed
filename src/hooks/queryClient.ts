import { MutationCache, QueryClient } from "@tanstack/react-query";

import { reportWriteError } from "./reportWriteError";

/** Queries read the local database, so they work offline and go stale only through a write. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: Infinity, retry: false },
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    // A mutation whose screen shows the error itself opts out with `meta: { showsOwnError: true }`.
    onError: (error, _variables, _context, mutation) => {
      if (mutation.meta?.showsOwnError !== true) reportWriteError(error);
    },
  }),
});
