import { distinct } from '@logbook/core/collections';
import { fieldNames, fields, type Field, type Mapping } from '@logbook/core/import/fields';
import { fieldAt, recogniseColumns, remap } from '@logbook/core/import/mapping';
import type { Table } from '@logbook/core/import/table';
import { dotted } from '@logbook/core/problems/naming';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { useColors } from '@/ui/theme';

interface ColumnListProps {
  table: Table;
  chosen: Mapping | undefined;
  onChange: (mapping: Mapping) => void;
}

const titleOf = (field: Field | null): string => (field ? fields[field].title : 'Not imported');

function examples({ rows }: Table, column: number): string {
  const values = distinct(rows.slice(0, 100).flatMap(({ cells }) => cells[column] || [])).slice(
    0,
    2,
  );
  const characters = Array.from(values.join(', '));
  return characters.length > 32 ? `${characters.slice(0, 31).join('')}…` : characters.join('');
}

/** What each column is read as. Tapping one changes it. */
export function ColumnList({ table, chosen, onChange }: ColumnListProps): ReactNode {
  const colors = useColors();
  const [editing, setEditing] = useState<number | null>(null);
  const mapping = chosen ?? recogniseColumns(table);
  const headingOf = (column: number): string => table.headings[column] || `Column ${column + 1}`;
  const fieldOf = (column: number): Field | null => fieldAt(mapping, column) ?? null;
  const columns = table.headings.flatMap((heading, column) =>
    heading || examples(table, column) ? column : [],
  );
  return (
    <Section title="How the columns are read">
      {columns.map((column) => (
        <ListRow
          key={column}
          chevron
          title={titleOf(fieldOf(column))}
          tone={fieldOf(column) ? 'ink' : 'muted'}
          detail={dotted(`“${headingOf(column)}”`, examples(table, column))}
          onPress={() => setEditing(column)}
        />
      ))}
      {editing !== null && (
        <Sheet title={`Read “${headingOf(editing)}” as`} onClose={() => setEditing(null)}>
          <View>
            {[null, ...fieldNames].map((field) => (
              <ListRow
                key={field ?? 'none'}
                title={titleOf(field)}
                selected={field === fieldOf(editing)}
                trailing={
                  field === fieldOf(editing) && <Check aria-hidden size={20} color={colors.ink} />
                }
                onPress={() => {
                  setEditing(null);
                  onChange(remap(mapping, editing, field));
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}
