import { idSource } from '@logbook/client/store/ids';
import { nodeSql } from '@logbook/client/testing/nodeSql';
import { joinDevice } from '../support/devices';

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
    this.app = await joinDevice(account, {
      sql: { execute, close: () => this.file.close() },
      clock,
      newId: idSource(clock, () => dice.bytes(16)),
    });
  }
}
