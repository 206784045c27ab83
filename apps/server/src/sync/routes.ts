import { PUSH_MAX_BYTES } from '@logbook/core/protocol/limits';
import { paths } from '@logbook/core/protocol/paths';
import { pullReply, pullRequest, pushReply, pushRequest } from '@logbook/core/protocol/sync';
import { withAccount } from '../auth/tokens';
import type { Context } from '../Context';
import { bearerToken, sendEncoded, signedIn, type Api } from '../http/routing';
import { pull } from './pull';
import { push } from './push';

export function syncRoutes(api: Api, context: Context): void {
  api.post(
    paths.push,
    {
      bodyLimit: PUSH_MAX_BYTES,
      schema: {
        ...signedIn,
        summary: 'Store changed rows',
        body: pushRequest,
        response: { 200: pushReply },
      },
    },
    (request) =>
      withAccount(context, bearerToken(request), (tx, account) =>
        push(tx, account, request.body, context.settings, context.database.connection.disk),
      ),
  );

  api.post(
    paths.pull,
    {
      schema: {
        ...signedIn,
        summary: 'Fetch the rows changed after a cursor',
        body: pullRequest,
        response: { 200: pullReply },
      },
    },
    async (request, reply) => {
      const page = await withAccount(context, bearerToken(request), (tx, account) =>
        pull(tx, account, request.body),
      );
      return sendEncoded(reply, 'application/json; charset=utf-8', page);
    },
  );
}
