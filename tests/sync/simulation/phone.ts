import { idSource } from '@logbook/client/store/ids';
import { nodeSql } from '@logbook/client/testing/nodeSql';
import { joinDevice } from '../support/devices';
import { holdAtFirstVersion } from '../support/firstVersion';

export class Killed extends Error {}

/** A device with a clock of its own, whose app can be killed and started again on the same file. */
export class SimulatedPhone {
  skew = 0;
  syncing = false;
  /** What its screens remember, such as the attempt that Undo would take back. */
  memory = {};
  /** The app dies when this counts down to zero, part-way through whatever it is doing. */
  statementsLeft = Infinity;
  file = nodeSql();
  /** Set while its app is of the first version. */
  upgradeFile = null;

  constructor(world) {
    this.world = world;
  }

  async start() {
    const { account, dice, rewriteSql } = this.world;
    const clock = () => this.world.now + this.skew;
    const execute = async (statement, params) => {
      if (statement !== 'ROLLBACK' && this.statementsLeft-- <= 0) throw new Killed();
      return this.file.execute(rewriteSql(statement), params);
    };
    this.statementsLeft = Infinity;
    const service = this.upgradeFile ? account.firstVersion : account.service;
    this.app = await joinDevice(
      { ...account, service },
      {
        sql: { execute, close: () => this.file.close() },
        clock,
        newId: idSource(clock, () => dice.bytes(16)),
      },
    );
  }

  async useFirstVersion() {
    this.upgradeFile = await holdAtFirstVersion(this.file);
    await this.start();
  }

  async upgrade() {
    await this.upgradeFile();
    this.upgradeFile = null;
    await this.start();
  }
}
