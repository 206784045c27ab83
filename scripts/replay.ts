import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { openDevice } from '@logbook/client/testing/device';
import { loadChartReport } from './replay/charts';
import { readLog } from './replay/readLog';
import { replayLog } from './replay/replayLog';
import { loadReport } from './replay/report';

// The report is the same wherever it is run.
process.env.TZ = 'UTC';

const [file, ...extra] = process.argv.slice(2);
if (file === undefined || extra.length > 0) {
  console.error('Usage: npm run -s replay -- FILE');
  process.exit(2);
}

try {
  // npm runs scripts in the repository's root, and says in INIT_CWD where it was called.
  const rows = readLog(await readFile(resolve(process.env.INIT_CWD ?? '.', file), 'utf8'));
  const device = await openDevice();
  const report = await device.logbook.read(loadReport, await replayLog(device, rows));
  const charts = await device.logbook.read(loadChartReport, rows);
  console.log(JSON.stringify({ ...report, ...charts }, null, 2));
} catch (error) {
  console.error(`Can’t replay ${file}. ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
