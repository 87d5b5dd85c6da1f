export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content. */
  body: Body;
}

type HeaderValues = Record<string, string>;

/** Lets a client on loopback take the place of the TLS proxy in front of a production server. */
export const PROXY_HEADERS = { 'x-forwarded-proto': 'https' };

/** A small HTTP client for the seed, the simulator, tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  async request<Body>(
    method: string,
    path: string,
    payload?: unknown,
    extraHeaders: HeaderValues = {},
  ): Promise<ApiResponse<Body>> {
    const isRaw =
      payload === undefined || payload instanceof FormData || typeof payload === 'string';
    const response = await fetch(this.baseUrl + path, {
      method,
      body: isRaw ? payload : JSON.stringify(payload),
      headers: {
        ...PROXY_HEADERS,
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(!isRaw && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  get<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.request('GET', path);
  }

  post<Body>(path: string, payload?: unknown, headers?: HeaderValues): Promise<ApiResponse<Body>> {
    return this.request('POST', path, payload, headers);
  }

  patch<Body>(path: string, payload: unknown): Promise<ApiResponse<Body>> {
    return this.request('PATCH', path, payload);
  }

  delete<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.request('DELETE', path);
  }

  uploadFile<Body>(
    path: string,
    content: Buffer | string,
    fields: Record<string, string> = {},
    headers?: HeaderValues,
  ): Promise<ApiResponse<Body>> {
    const form = new FormData();
    form.append('file', new Blob([content as BlobPart]), 'upload.jpg');
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    return this.post(path, form, headers);
  }
}

/** Returns the body of a 2xx response and throws for any other status. */
export async function requireSuccess<Body>(request: Promise<ApiResponse<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(
      `Expected a 2xx status, received ${status}: ${JSON.stringify(body).slice(0, 500)}`,
    );
  return body;
}
