import type { RowChange } from '@logbook/client/import/previewImport';
import { correctionChoices } from '@logbook/core/import/plan/matchClimbs';
import type { Sentence } from '@logbook/core/import/sentences';
import { dotted } from '@logbook/core/problems/naming';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortDay } from '@/ui/dates';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Choices } from './importChoices';
import { ShortList } from './ShortList';

const spoken = ({ at, words }: Sentence): string => dotted(formatShortDay(at), words);

/** Rows as sentences, in which a misreading is plain to see. */
export function FirstRows({ rows }: { rows: Sentence[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title="Does this read right?">
      <View style={styles.lines}>
        {rows.map((row, index) => (
          <Text key={index}>{spoken(row)}</Text>
        ))}
      </View>
    </Section>
  );
}

export function Assumptions({ assumptions }: { assumptions: string[] }): ReactNode {
  if (assumptions.length === 0) return null;
  return (
    <Section title="What was assumed">
      <View style={styles.lines}>
        {assumptions.map((assumption) => (
          <Text key={assumption}>{assumption}</Text>
        ))}
      </View>
    </Section>
  );
}

interface ChangedRowsProps {
  changes: RowChange[];
  onChange: (choices: Record<string, string>) => void;
}

/** Rows that came in before and now say something else. */
export function ChangedRows({ changes, onChange }: ChangedRowsProps): ReactNode {
  if (changes.length === 0) return null;
  const options = Object.entries(correctionChoices);
  return (
    <Section title="Changed since they came in">
      <View style={styles.changes}>
        {changes.length > 3 && (
          <View role="group" aria-label={`All ${changes.length}`}>
            <Text variant="label">All {changes.length}</Text>
            <Choices
              options={options}
              value={undefined}
              onChange={(choice) =>
                onChange(Object.fromEntries(changes.map(({ id }) => [id, choice])))
              }
            />
          </View>
        )}
        <ShortList
          items={changes}
          shownAtFirst={5}
          renderItem={({ id, row, inFile, inLogbook, choice }) => (
            <View key={id} role="group" aria-label={`Row ${row}`}>
              <Text variant="label">
                Row {row}: {spoken(inFile)}
              </Text>
              <Text variant="caption" tone="muted">
                Your logbook has {spoken(inLogbook)}
              </Text>
              <Choices
                options={options}
                value={choice}
                onChange={(chosen) => onChange({ [id]: chosen })}
              />
            </View>
          )}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs }, changes: { gap: space.md } });
