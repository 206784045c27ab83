import { randomBytes } from 'node:crypto';
import type { Area, GradeLevel, Gym } from '@logbook/core/entities/entities';
import { swatches } from '@logbook/core/grades/swatches';
import { idSource } from '../src/store/ids';
import { Logbook } from '../src/store/Logbook';
import { NO_ACCOUNT, type LogbookPorts } from '../src/store/ports';
import type { Writer } from '../src/store/Writer';
import { nodeSql } from './nodeSql';

export interface Device {
  logbook: Logbook;
  /** Stands still until `now` is set. */
  clock: { now: number };
}

/** A logbook on real SQLite, in memory unless given a connection, with a clock that tests move. */
export async function openDevice(ports: Partial<LogbookPorts> = {}): Promise<Device> {
  const clock = { now: Date.UTC(2027, 0, 6, 18) };
  const now = ports.clock ?? ((): number => clock.now);
  const logbook = await Logbook.open({
    sql: ports.sql ?? nodeSql(),
    clock: now,
    newId: ports.newId ?? idSource(now, () => randomBytes(16)),
    userId: ports.userId ?? NO_ACCOUNT,
  });
  return { logbook, clock };
}

export interface SeededGym {
  gym: Gym;
  green: GradeLevel;
  blue: GradeLevel;
  red: GradeLevel;
  cave: Area;
  slab: Area;
}

/** A gym with three levels and two areas. */
export async function seedGym(tx: Writer, name = 'Harbour'): Promise<SeededGym> {
  const createdAt = tx.now;
  const { id: systemId } = await tx.insert('gradingSystems', { name: `${name} grades`, createdAt });
  const gym = await tx.insert('gyms', { name, systemId, archived: false, createdAt });
  const level = (label: keyof typeof swatches, rank: number): Promise<GradeLevel> =>
    tx.insert('gradeLevels', { systemId, label, colorHex: swatches[label], rank, unranked: false });
  return {
    gym,
    green: await level('Green', 1),
    blue: await level('Blue', 2),
    red: await level('Red', 3),
    cave: await tx.insert('areas', { gymId: gym.id, name: 'Cave', sortOrder: 0 }),
    slab: await tx.insert('areas', { gymId: gym.id, name: 'Slab', sortOrder: 1 }),
  };
}
