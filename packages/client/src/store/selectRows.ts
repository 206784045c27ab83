import { columnsOf, type Column } from '@logbook/core/entities/columns';
import type { EntityName } from '@logbook/core/entities/entities';

function asJson({ name, kind }: Column): string {
  if (kind === 'boolean') return `json(iif(${name}, 'true', 'false'))`;
  return kind === 'list' || kind === 'json' ? `json(${name})` : name;
}

/**
 * A statement whose one result, `json`, is the array of matching rows. Handing each cell from
 * SQLite to JavaScript costs more than finding it. `json_group_array` keeps a subquery's order.
 */
export function selectRows(
  entity: EntityName,
  condition: string,
  only?: readonly string[],
): string {
  const wanted = columnsOf(entity).filter(({ name }) => only?.includes(name) ?? true);
  const fields = wanted.map((column) => `'${column.name}', ${asJson(column)}`).join(', ');
  return `SELECT json_group_array(json_object(${fields})) AS json
    FROM (SELECT * FROM ${entity} WHERE ${condition})`;
}
