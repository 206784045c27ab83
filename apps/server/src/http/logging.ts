import { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

/** Postgres quotes the values of a row that it rejects, so those errors are logged by code alone. */
function describeError({ name, message, stack = '', code }: NodeJS.ErrnoException): {
  type: string;
  message: string;
  stack: string;
  code?: string;
} {
  const mayQuoteRows = /^2[23][0-9A-Z]{3}$/.test(code ?? '');
  return {
    type: name,
    code,
    message: mayQuoteRows ? 'Postgres rejected a value' : message,
    stack: stack.replace(message, ''),
  };
}

export function loggerOptions(
  { LOG_LEVEL }: Settings,
  stream?: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { level: LOG_LEVEL, serializers: { err: describeError }, stream },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

/** One line a request, naming its route and never its address, headers or body. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    const line = { method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) };
    log[statusCode < 400 ? 'debug' : 'info'](line, 'request');
  });
}
