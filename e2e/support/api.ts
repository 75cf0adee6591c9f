export type RequestOptions = { token?: string; body?: unknown; locale?: string };

/** Sends a JSON request. Throws unless the status is 2xx. */
export async function requestJson<Body = void>(
  method: string,
  url: string,
  { token, body, locale = "en" }: RequestOptions = {},
): Promise<Body> {
  const response = await fetch(url, {
    method,
    headers: {
      "Accept-Language": locale,
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { "Content-Type": "application/json" }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${url} failed: status=${response.status}, body=${text}`);
  return (text ? JSON.parse(text) : undefined) as Body;
}

export type Api = {
  get<Body>(path: string, options?: RequestOptions): Promise<Body>;
  /** Returns the `items` of a list response. */
  list<Item>(path: string, options?: RequestOptions): Promise<Item[]>;
  post<Body = void>(path: string, options?: RequestOptions): Promise<Body>;
  put<Body = void>(path: string, options?: RequestOptions): Promise<Body>;
  patch<Body = void>(path: string, options?: RequestOptions): Promise<Body>;
  delete<Body = void>(path: string, options?: RequestOptions): Promise<Body>;
};

export function createApi(apiUrl: string, locale?: string): Api {
  function bindMethod(method: string) {
    return <Body>(path: string, options?: RequestOptions) =>
      requestJson<Body>(method, apiUrl + path, { locale, ...options });
  }
  const get = bindMethod("GET");
  return {
    get,
    list: async <Item>(path: string, options?: RequestOptions) =>
      (await get<{ items: Item[] }>(path, options)).items,
    post: bindMethod("POST"),
    put: bindMethod("PUT"),
    patch: bindMethod("PATCH"),
    delete: bindMethod("DELETE"),
  };
}
