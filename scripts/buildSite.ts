import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT } from './web/bundle';
import { parseBase, writeSite } from './web/site';

function readBase(): string {
  try {
    const { values } = parseArgs({ options: { base: { type: 'string', default: '/' } } });
    return parseBase(values.base);
  } catch (error) {
    console.error(`${(error as Error).message}\nUsage: npm run build:site -- [--base /logbook/]`);
    process.exit(2);
  }
}

const base = readBase();
await writeSite(path.join(ROOT, 'dist/site'), base);
console.log(`The site is in dist/site. Serve it at ${base} on any static host with HTTPS.`);
