import { SCHEMA_VERSION as schemaVersion } from '@logbook/core/entities/columns';
import { entityNames } from '@logbook/core/entities/entities';
import { unpackRows } from '@logbook/core/protocol/packedRows';
import { paths } from '@logbook/core/protocol/paths';
import { FIRST_CURSOR, pullReply, type PushedRow } from '@logbook/core/protocol/sync';

interface Reachable {
  url: string;
  fetch?: (address: string, init: RequestInit) => Promise<Response>;
}

/** Plain HTTP calls with a token, for tests that look at statuses and headers. */
export function caller(server: Reachable, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const binary = body instanceof Uint8Array;
    const response = await (server.fetch ?? fetch)(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': binary ? 'image/jpeg' : 'application/json' }),
        ...headers,
      },
      body: binary ? (body as BodyInit) : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : new Uint8Array(await response.arrayBuffer()),
    };
  }
  const post = (path: string, body?: unknown) => call('POST', path, body);
  const pull = (since: object = FIRST_CURSOR) => post(paths.pull, { schemaVersion, ...since });

  return {
    call,
    post,
    pull,
    push: (rows: unknown[], tag: string | null = null) =>
      post(paths.push, { schemaVersion, rows, tag }),

    /** Every page from a cursor on. */
    async pullAll(cursor = FIRST_CURSOR, limit?: number) {
      const rows: PushedRow[] = [];
      for (;;) {
        const page = pullReply.parse((await pull({ ...cursor, limit })).body);
        for (const entity of entityNames) {
          for (const row of unpackRows(entity, page.rows[entity] ?? [])) {
            rows.push({ entity, row } as PushedRow);
          }
        }
        cursor = page.cursor;
        if (cursor.revision === page.latest) return { rows, cursor };
      }
    },
  };
}
