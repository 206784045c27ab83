import { errorFromReply, ServiceError } from '@logbook/core/protocol/errors';
import { REQUEST_TIMEOUT } from '@logbook/core/protocol/limits';
import { PHOTO_TYPE } from '@logbook/core/protocol/photos';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface Call {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  token?: string;
  json?: unknown;
  jpeg?: Uint8Array;
  timeout?: number;
}

export interface Reply {
  status: number;
  /** The bytes of a photo, else the parsed JSON, else null. */
  body: unknown;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function bodyOf(response: Response): Promise<unknown> {
  return response.headers.get('content-type') === PHOTO_TYPE
    ? new Uint8Array(await response.arrayBuffer())
    : parseJson(await response.text());
}

function describe({ method = 'POST', token, json, jpeg }: Call): RequestInit {
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (json || jpeg) headers['content-type'] = jpeg ? PHOTO_TYPE : 'application/json';
  return {
    method,
    headers,
    body: json ? JSON.stringify(json) : (jpeg as Uint8Array<ArrayBuffer> | undefined),
    credentials: 'omit',
    // Following one could hand a token or a password to another host.
    redirect: 'error',
  };
}

/** Makes one call to a server. Rejects with a `ServiceError` unless the reply is a success. */
export async function request(fetch: Fetch, server: string, call: Call): Promise<Reply> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), call.timeout ?? REQUEST_TIMEOUT);
  try {
    const response = await fetch(server + call.path, {
      ...describe(call),
      signal: deadline.signal,
    });
    const { status, ok, headers } = response;
    const body = await bodyOf(response);
    if (!ok) throw errorFromReply(status, body, headers.get('retry-after'));
    return { status, body };
  } catch (cause) {
    if (cause instanceof ServiceError) throw cause;
    throw new ServiceError(deadline.signal.aborted ? 'timeout' : 'offline', { cause });
  } finally {
    clearTimeout(timer);
  }
}
