import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { sendQueue } from "../offline/scans.ts";
import { useRecords } from "./useRecords.ts";

const RETRY_DELAY_MS = 3000;

/** Keeps trying to send the queue while it has scans and a staff member is signed in. */
export function useQueueSync(isSignedIn: boolean): void {
  const queryClient = useQueryClient();
  const hasQueue = useRecords().queuedCount > 0;
  const { mutate, status, submittedAt } = useMutation({
    mutationFn: sendQueue,
    onSuccess: () => void queryClient.invalidateQueries(),
  });

  useEffect(() => {
    if (!isSignedIn || !hasQueue || status === "pending") return;
    const delayMs = Math.max(0, submittedAt + RETRY_DELAY_MS - Date.now());
    const timerId = setTimeout(() => mutate(), delayMs);
    return () => clearTimeout(timerId);
  }, [isSignedIn, hasQueue, status, submittedAt, mutate]);
}
