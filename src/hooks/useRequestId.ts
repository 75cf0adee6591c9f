import { randomUUID } from "expo-crypto";
import { useRef } from "react";

type RequestId = {
  /** Returns the same id for the same content, so that a retry cannot write twice. */
  getId: (content: unknown) => string;
  /** Call after a successful request: the same content is then a new write. */
  reset: () => void;
};

export function useRequestId(): RequestId {
  const lastRequest = useRef<{ contentKey: string; id: string } | null>(null);

  function getId(content: unknown): string {
    const contentKey = JSON.stringify(content);
    if (lastRequest.current?.contentKey !== contentKey) {
      lastRequest.current = { contentKey, id: randomUUID() };
    }
    return lastRequest.current.id;
  }

  function reset(): void {
    lastRequest.current = null;
  }

  return { getId, reset };
}
