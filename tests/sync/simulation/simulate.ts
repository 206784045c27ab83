import { openBackup } from '@logbook/client/backup/openBackup';
import { seedGym } from '@logbook/client/testing/device';
import { fileOf } from '@logbook/client/testing/files';
import { backupOf } from '@logbook/client/testing/transfers';
import { ServiceError } from '@logbook/core/protocol/errors';
import { ValidationError } from '@logbook/core/validation';
import { DAY, HOUR, MINUTE, SECOND } from '@logbook/core/time';
import { ignoreProgress } from '@logbook/core/transfer/progress';
import { expect } from 'vitest';
import { converge, loadEverything, loadVisibleAttempts, syncUntilQuiet } from '../support/devices';
import { choices } from './choices';
import { commands } from './commands';
import { seededDice } from './dice';
import { expectOneOwnSession, expectPhotosUploaded, expectSoundLogbook } from './invariants';
import { LastEdits } from './lastEdits';
import { unreliable } from './network';
import { Killed, SimulatedPhone } from './phone';

const STEPS = 120;
const SKEWS = [0, 0, SECOND, -MINUTE, HOUR, -HOUR, DAY, -DAY];
const PAUSES = [0, SECOND, SECOND, 20 * SECOND, 20 * SECOND, 3 * MINUTE, 3 * MINUTE, 20 * MINUTE];

const liveAttemptIds = ({ attempts }) =>
  attempts.filter(({ deleted }) => !deleted).map(({ id }) => id);

function tolerate(...kinds) {
  return (error) => {
    if (!kinds.some((kind) => error instanceof kind)) throw error;
  };
}

function tolerateOutage(error) {
  const outages = ['offline', 'timeout', 'server_restored'];
  if (!(error instanceof ServiceError && outages.includes(error.code))) throw error;
}

class World {
  now = Date.UTC(2027, 0, 6, 18);
  stepsLeft = STEPS;
  strays = [];
  /** Made on any device, and restored on any. */
  backupFiles = [];
  logged = new Set();
  removed = new Set();
  lastEdits = new LastEdits();
  /** The names of the steps that took effect, in order. */
  trace = [];

  constructor(account, seed, rewriteSql) {
    this.account = account;
    this.dice = seededDice(seed);
    this.rewriteSql = rewriteSql;
    this.phones = Array.from({ length: 2 + this.dice.below(3) }, () => new SimulatedPhone(this));
  }

  steps = [
    { weight: 60, run: (phone) => this.runCommand(phone) },
    { weight: 24, run: (phone) => this.sync(phone) },
    { weight: 3, run: (phone) => this.killDuringSync(phone) },
    { weight: 3, run: () => this.strays.pop()?.().catch(tolerateOutage) },
    { weight: 3, run: (phone) => this.makeBackupFile(phone) },
    { weight: 2, run: (phone) => (phone.skew = this.dice.pick(SKEWS)) },
    { weight: 1, run: () => (this.now += this.dice.pick([4 * HOUR, DAY])) },
    { weight: 2, run: async () => (this.serverBackup = await this.account.backup()) },
    { weight: 2, run: () => this.restoreServer() },
    { weight: 3, run: (phone) => this.upgrade(phone) },
  ];

  async step(phone = this.dice.pick(this.phones)) {
    if (this.stepsLeft-- <= 0) return;
    this.now += this.dice.pick(PAUSES);
    await this.dice.weighted(this.steps).run(phone);
  }

  async runCommand({ app, memory }) {
    const { name, run, deletes } = this.dice.weighted(commands);
    const before = await app.read(loadEverything);
    const done = await app
      .write(async (tx) => {
        await run(tx, choices(tx, this), memory);
        return true;
      })
      .catch(tolerate(ValidationError));
    if (!done) return;
    this.trace.push(name);
    const rows = await app.read(loadEverything);
    this.lastEdits.record(before, rows);
    const after = liveAttemptIds(rows);
    const gone = liveAttemptIds(before).filter((id) => !after.includes(id));
    if (!deletes) expect(gone, `attempts removed by "${name}"`).toEqual([]);
    for (const id of gone) this.removed.add(id);
    for (const id of after) this.logged.add(id);
  }

  async sync(phone, whileInFlight = () => this.interleave(phone)) {
    if (phone.syncing) return;
    const { dice, strays } = this;
    const network = unreliable(phone.app.service, { dice, whileInFlight, strays });
    phone.syncing = true;
    await phone.app.sync(network).catch(tolerateOutage).catch(tolerate(Killed));
    await network.drained();
    phone.syncing = false;
  }

  /** While a message is on its way, the same device or another may do anything. */
  async interleave(phone) {
    // Lets the page that arrived last be stored first, so that a seed always takes the same course.
    await new Promise(setImmediate);
    if (this.dice.chance(0.25)) await this.step(this.dice.chance(0.6) ? phone : undefined);
  }

  async killDuringSync(phone) {
    if (phone.syncing) return;
    phone.statementsLeft = this.dice.below(40);
    await this.sync(phone, () => new Promise(setImmediate));
    await phone.start();
    this.trace.push('restart');
  }

  async upgrade(phone) {
    if (!phone.upgradeFile || phone.syncing) return;
    const held = Object.values(await phone.app.read(loadEverything)).flat();
    for (const { id } of held) this.lastEdits.pushedWhole.add(id);
    await phone.upgrade();
    this.trace.push('upgrade');
  }

  async makeBackupFile({ app }) {
    this.backupFiles.push(await openBackup(fileOf(await backupOf(app.logbook)), ignoreProgress));
  }

  async restoreServer() {
    await this.account.restore(this.serverBackup);
    this.trace.push('server restore');
  }
}

/**
 * Runs one seed on an empty account, and expects that the devices converge, that every attempt
 * which nobody deleted is visible, and that each field's last edit survives. On even seeds some apps
 * begin at the first version. Returns the names of the steps that took effect.
 */
export async function simulate(account, seed, rewriteSql = (statement) => statement) {
  const world = new World(account, seed, rewriteSql);
  for (const phone of world.phones) {
    phone.skew = world.dice.pick(SKEWS);
    await phone.start();
    if (seed % 2 === 0 && world.dice.chance(0.5)) await phone.useFirstVersion();
  }
  world.serverBackup = await account.backup();
  await world.phones[0].app.write(seedGym);
  for (const { app } of world.phones) await app.sync();

  while (world.stepsLeft > 0) await world.step();

  const kept = [...world.logged].filter((id) => !world.removed.has(id)).sort();
  const outdated = world.phones.filter((phone) => phone.upgradeFile);
  if (outdated.length > 0) await syncUntilQuiet(world.phones.map(({ app }) => app));
  for (const phone of outdated) {
    expect(await phone.app.read(loadVisibleAttempts), 'attempts on an old app').toEqual(kept);
    await world.upgrade(phone);
  }

  const apps = world.phones.map(({ app }) => app);
  await converge(account, ...apps);
  await apps[0].read(expectSoundLogbook, kept);
  world.lastEdits.expectSurvivedIn(await apps[0].read(loadEverything));
  for (const app of apps) await app.write(expectOneOwnSession);
  await expectPhotosUploaded(account, apps);
  for (const { logbook } of apps) await logbook.close();
  return world.trace;
}
