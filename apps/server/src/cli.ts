import { fileURLToPath } from 'node:url';
import { prepare, withConnection } from './database/open';
import { serve } from './operations/serve';
import { OperatorError } from './OperatorError';
import { readSettings } from './settings';

// Relative to the bundle, dist/server/cli.js.
const webRoot = fileURLToPath(new URL('../web', import.meta.url));

try {
  const settings = readSettings(process.env);
  await withConnection(settings, async (connection) =>
    serve(await prepare(connection), settings, webRoot),
  );
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
