import type { FastifyInstance } from 'fastify';
import { ServiceError } from '@logbook/core/protocol/errors';

/** A push nests six deep, and the fullest has about 60,000 values. */
const MAX_DEPTH = 16;
const MAX_VALUES = 100_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

/** Parsed, a body of tiny values takes fifty times its size, so they are counted beforehand. */
function checkShape(json: Buffer): ServiceError | null {
  let [depth, values, inString] = [0, 0, false];
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === BACKSLASH) at++;
    else if (byte === QUOTE) inString = !inString;
    else if (inString) continue;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === COMMA) values++;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth++;
      values++;
    }
    if (depth > MAX_DEPTH) {
      return new ServiceError('invalid_request', { message: 'The JSON is nested too deeply' });
    }
    if (values > MAX_VALUES) return new ServiceError('too_large');
  }
  return null;
}

/** Makes JSON of a bounded shape the only type of body. */
export function parseOnlyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      const refusal = checkShape(body);
      if (refusal) done(refusal);
      else void parse(request, body.toString(), done);
    },
  );
}
