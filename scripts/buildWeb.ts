import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildIfStale } from './web/bundle';
import { addServiceWorker, copyApp } from './web/deployable';

await buildIfStale('web', async (out) => {
  await copyApp(out, '/');
  await addServiceWorker(out, [/^\/(api|health)\b/]);

  for (const name of globSync('_expo/**/*.{js,wasm}', { cwd: out })) {
    const file = path.join(out, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
});
