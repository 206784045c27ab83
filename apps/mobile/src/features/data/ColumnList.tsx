import type { Option } from '@logbook/core/import/answers';
import { columnName, type Column } from '@logbook/core/import/reading/columns';
import { fieldNames, fields, type Field } from '@logbook/core/import/reading/fields';
import { fieldOf } from '@logbook/core/import/reading/mapping';
import type { Interpretation } from '@logbook/core/import/reading/readLog';
import { dotted } from '@logbook/core/problems/naming';
import { useState, type ReactNode } from 'react';
import { ListRow } from '@/ui/ListRow';
import { OptionSheet } from '@/ui/OptionSheet';
import { Fold } from './Fold';

interface ColumnListProps {
  interpretation: Interpretation;
  onChange: (column: number, field: Field | null) => void;
}

export const fieldTitle = (field: Field | null): string =>
  field ? fields[field].title : 'Not imported';

export const isUsed = ({ heading, filled }: Column): boolean => heading !== '' || filled > 0;

export function examplesOf({ commonest }: Column): string {
  const characters = Array.from(
    commonest
      .slice(0, 2)
      .map(([value]) => value.slice(0, 64))
      .join(', '),
  );
  return characters.length > 32 ? `${characters.slice(0, 31).join('')}…` : characters.join('');
}

const options = [null, ...fieldNames.filter((field) => !fields[field].ours)].map(
  (field): Option<Field | null> => [field, fieldTitle(field)],
);

/** What each column is read as. Tapping one changes it. */
export function ColumnList({ interpretation, onChange }: ColumnListProps): ReactNode {
  const [editing, setEditing] = useState<Column | null>(null);
  const columns = interpretation.columns.filter(isUsed);
  const readAs = (column: Column): Field | null => fieldOf(interpretation.mapping, column) ?? null;
  return (
    <Fold
      title="Columns"
      detail={`${columns.filter(readAs).length} of ${columns.length} are imported`}
    >
      {columns.map((column) => (
        <ListRow
          key={column.index}
          chevron
          title={fieldTitle(readAs(column))}
          tone={readAs(column) ? 'ink' : 'muted'}
          detail={dotted(columnName(column), examplesOf(column))}
          onPress={() => setEditing(column)}
        />
      ))}
      {editing && (
        <OptionSheet
          title={`Read ${columnName(editing)} as`}
          options={options}
          value={readAs(editing)}
          onChange={(field) => onChange(editing.index, field)}
          onClose={() => setEditing(null)}
        />
      )}
    </Fold>
  );
}
