import { request } from '@logbook/client/services/request';
import { defaultLiteral } from '@logbook/client/store/additions';
import { columnsAt, columnsOf, entitiesAt } from '@logbook/core/entities/columns';
import { entityNames } from '@logbook/core/entities/entities';
import { paths } from '@logbook/core/protocol/paths';

const wholeRow = ({ entity, row }) => ({
  entity,
  row: Object.fromEntries(columnsAt(entity, 1).map(({ name }) => [name, row[name]])),
});

/** Calls as the first version of the app makes them: whole rows, no stamps and no version. */
export function firstVersionService(server, token) {
  const call = async (path, json) =>
    (await request(server.fetch, server.url, { path, token, json })).body;
  return {
    push: (rows, tag) => call(paths.push, { rows: rows.map(wholeRow), tag }),
    pull: (since, limit) => call(paths.pull, { ...since, limit }),
  };
}

function forgetfulTriggers(entity) {
  if (!entitiesAt(1).includes(entity)) {
    return [`BEFORE INSERT ON ${entity} BEGIN SELECT RAISE(IGNORE); END`];
  }
  const resets = columnsOf(entity)
    .filter(({ since }) => since > 1)
    .map((column) => `${column.name} = ${defaultLiteral(column)}`);
  return ['INSERT', 'UPDATE OF updatedAt'].map(
    (event) =>
      `AFTER ${event} ON ${entity} BEGIN UPDATE ${entity} SET ${resets} WHERE id = new.id; END`,
  );
}

/** Makes a file forget whatever the first version couldn't store. Returns how to upgrade it. */
export async function holdAtFirstVersion(sql) {
  const triggers = entityNames.flatMap(forgetfulTriggers);
  for (const [index, trigger] of triggers.entries()) {
    await sql.execute(`CREATE TEMP TRIGGER forget${index} ${trigger}`);
  }
  return async () => {
    for (const index of triggers.keys()) await sql.execute(`DROP TRIGGER forget${index}`);
    await sql.execute(
      `UPDATE deviceState SET value = json_remove(value, '$.schemaVersion') WHERE key = 'syncCursor'`,
    );
  };
}
