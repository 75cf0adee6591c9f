import { create as createAxios, isAxiosError, type AxiosResponse } from "axios";
import { i18n } from "@/lib/i18n";
import { syncServerClock } from "@/lib/serverClock";
import { client } from "./generated/client.gen";

export const REQUEST_TIMEOUT_MS = 15_000;

type Options = { apiUrl: string; getToken: () => string | null; onUnauthorized: () => void };

/** Sets up the axios instance behind every generated API function. */
export function configureApiClient({ apiUrl, getToken, onUnauthorized }: Options): void {
  const instance = createAxios({ timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.request.use((request) => {
    const token = getToken();
    if (token) request.headers.set("Authorization", `Bearer ${token}`, false);
    request.headers.set("Accept-Language", i18n.language);
    return request;
  });

  instance.interceptors.response.use(
    (response) => {
      readServerTime(response);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.response) {
        readServerTime(error.response);
        // A late 401 for a previous token says nothing about the current session.
        const usedCurrentToken =
          error.config?.headers.get("Authorization") === `Bearer ${getToken()}`;
        if (error.response.status === 401 && usedCurrentToken) onUnauthorized();
      }
      throw error;
    },
  );

  client.setConfig({ axios: instance, baseURL: apiUrl });
}

function readServerTime({ headers }: AxiosResponse): void {
  // A response from an HTTP cache keeps the Date of the original.
  const isCacheable = /max-?age=[1-9]/.test(String(headers["cache-control"]));
  if (typeof headers.date === "string" && !isCacheable) syncServerClock(headers.date);
}
