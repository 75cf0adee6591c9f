import { QueryClient } from "@tanstack/react-query";
import { ApiError } from "../api/ApiError.ts";

const MAX_RETRY_COUNT = 2;

function isClientError(error: Error): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && !isClientError(error),
    },
    // The default mode pauses an offline write and sends it later, unseen by the staff member.
    mutations: { networkMode: "always" },
  },
});
