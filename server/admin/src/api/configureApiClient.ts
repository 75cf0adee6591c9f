import { getLocale } from "../lib/locale.ts";
import { ApiError } from "./ApiError.ts";
import { client } from "./generated/client.gen.ts";
import { getSession } from "./session.ts";

/** Makes every generated SDK function send the session and language, and throw ApiError. */
export function configureApiClient(): void {
  client.interceptors.request.use((request) => {
    const session = getSession();
    if (session) request.headers.set("Authorization", `Bearer ${session.token}`);
    request.headers.set("Accept-Language", getLocale());
    return request;
  });
  client.interceptors.error.use((error, response) => new ApiError(error, response));
}
