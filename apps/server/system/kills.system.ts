import { setTimeout } from 'node:timers/promises';
import { test } from 'vitest';
import { caller } from '../testing/caller';
import { sample } from '../testing/rows';
import { kinds, newStorage, signIn, startFor } from './storage';

const KILLS = 50;
const WRITERS = 3;

test.concurrent.for(kinds)(
  `${KILLS} kill -9s during pushes lose no acknowledged row, on %s`,
  async (kind, context) => {
    const { expect } = context;
    const storage = await newStorage(kind, context);
    let server = await startFor(context, storage);
    const { token } = await signIn(server, 'climber@example.com');
    const batches: { ids: string[]; acknowledged: boolean }[] = [];
    let tag: string | null = null;

    for (let kill = 0; kill < KILLS; kill++) {
      const account = caller(server, token);
      const underWay = Promise.withResolvers<void>();
      const writers = Array.from({ length: WRITERS }, async () => {
        for (;;) {
          const rows = [
            sample('sessions'),
            ...Array.from({ length: 20 }, () => sample('attempts')),
          ];
          const batch = { ids: rows.map(({ row }) => row.id), acknowledged: false };
          batches.push(batch);
          const reply = await account.push(rows, tag).catch(() => null);
          if (!reply) return;
          // A 409 would mean that the last acknowledged push was lost.
          expect(reply.status).toBe(200);
          batch.acknowledged = true;
          tag = reply.body.tag;
          underWay.resolve();
        }
      });
      await Promise.race([underWay.promise, ...writers]);
      // Each kill falls at another point of a push.
      await setTimeout(kill);
      await server.stop('SIGKILL');
      await Promise.all(writers);
      server = await startFor(context, storage);
    }

    const { rows } = await caller(server, token).pullAll();
    const stored = new Set(rows.map(({ row }) => row.id));
    expect(batches.filter(({ acknowledged }) => acknowledged).length).toBeGreaterThanOrEqual(KILLS);
    for (const { ids, acknowledged } of batches) {
      const kept = ids.filter((id) => stored.has(id)).length;
      expect(acknowledged ? [ids.length] : [0, ids.length]).toContain(kept);
    }
  },
);
