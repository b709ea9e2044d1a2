import { QueryClient } from "@tanstack/react-query";

// Records are local: without "always", React Query would hold reads back while offline.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
