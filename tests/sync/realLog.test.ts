import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readLog } from '../../scripts/replay/readLog';
import { replayLog } from '../../scripts/replay/replayLog';
import { loadReport } from '../../scripts/replay/report';
import { joinDevice } from './support/devices';
import { useServer } from './support/server';

const LOGS = join(import.meta.dirname, '../../../shared/logs');
const textOf = (name) => readFileSync(join(LOGS, name), 'utf8');

describe.skipIf(!existsSync(LOGS))('a real climber’s log', () => {
  const server = useServer();

  it.each(['real-log', 'rated-log'])('%s gives the same summaries on a new phone', async (name) => {
    const account = await server.newAccount();
    const [phone, newPhone] = [await joinDevice(account), await joinDevice(account)];
    const names = await replayLog(phone, readLog(textOf(`${name}.csv`)));
    await phone.sync();
    newPhone.clock.now = phone.clock.now;
    await newPhone.sync();

    const { sessions, totals } = await newPhone.read(loadReport, names);
    const expected = JSON.parse(textOf(`${name}.expected.json`));
    expect(sessions).toHaveLength(44);
    expect(sessions).toEqual(expected.sessions);
    expect(totals).toEqual(expected.totals);
    expect(await newPhone.notices()).toEqual([]);
  });
});
