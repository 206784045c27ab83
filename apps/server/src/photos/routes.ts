import { z } from 'zod';
import { PHOTO_MAX_BYTES } from '@logbook/core/protocol/limits';
import { paths, photoPath } from '@logbook/core/protocol/paths';
import { missingPhotosReply, PHOTO_TYPE, photoFile } from '@logbook/core/protocol/photos';
import { withAccount } from '../auth/tokens';
import type { Context } from '../Context';
import { bearerToken, noContent, sendEncoded, signedIn, type Api } from '../http/routing';
import { missingPhotoFiles, readPhotoFile, storePhotoFile } from './photoFiles';

const FILE_PATH = photoPath({ id: ':id', variant: ':variant' });

const jpeg = z
  .unknown()
  .refine((body) => body instanceof Uint8Array, 'Send the JPEG as the body')
  .meta({ type: 'string', format: 'binary' });

export function photoRoutes(api: Api, context: Context): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(PHOTO_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  api.put(
    FILE_PATH,
    {
      bodyLimit: PHOTO_MAX_BYTES.full,
      schema: {
        ...signedIn,
        summary: 'Store a JPEG of a photo whose row has been pushed',
        params: photoFile,
        consumes: [PHOTO_TYPE],
        body: jpeg,
        response: noContent,
      },
    },
    async (request, reply) => {
      const upload = { ...request.params, bytes: request.body };
      await withAccount(context, bearerToken(request), (tx, { userId }) =>
        storePhotoFile(
          tx,
          userId,
          upload,
          context.settings.MAX_PHOTO_MB,
          context.database.connection.disk,
        ),
      );
      return reply.code(204).send(null);
    },
  );

  api.get(
    FILE_PATH,
    {
      schema: {
        ...signedIn,
        summary: 'Fetch a JPEG of a photo',
        params: photoFile,
        response: { 200: { content: { [PHOTO_TYPE]: { schema: jpeg } } } },
      },
    },
    async (request, reply) => {
      const bytes = await withAccount(context, bearerToken(request), (tx, { userId }) =>
        readPhotoFile(tx, userId, request.params),
      );
      return sendEncoded(reply, PHOTO_TYPE, bytes);
    },
  );

  api.get(
    paths.missingPhotos,
    {
      schema: {
        ...signedIn,
        summary: 'List the JPEGs that the server lacks',
        response: { 200: missingPhotosReply },
      },
    },
    (request) =>
      withAccount(context, bearerToken(request), async (tx, { userId }) => ({
        files: await missingPhotoFiles(tx, userId),
      })),
  );
}
