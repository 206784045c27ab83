import type { Reader } from '@logbook/client/store/Reader';
import { distinct } from '@logbook/core/collections';
import { NAME_MAX } from '@logbook/core/entities/fields';
import type { DayOrder, Option } from '@logbook/core/import/answers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';

interface ChoiceProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

// Those that phones can decode as well as browsers.
const ENCODINGS: [string, string][] = [
  ['UTF-8', 'Unicode'],
  ['windows-1252', 'Western European'],
  ['macintosh', 'Western European (Mac)'],
  ['windows-1250', 'Central European'],
  ['windows-1251', 'Cyrillic'],
  ['windows-1253', 'Greek'],
  ['windows-1254', 'Turkish'],
  ['windows-1257', 'Baltic'],
  ['windows-1255', 'Hebrew'],
  ['windows-1256', 'Arabic'],
];

const DAY_ORDERS: [DayOrder, string][] = [
  ['dayFirst', 'Day first (31/12)'],
  ['monthFirst', 'Month first (12/31)'],
];

export function Choices<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { options: Option<Value>[] }): ReactNode {
  return (
    <ChipGrid>
      {options.map(([option, label]) => (
        <Chip
          key={option}
          label={label}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGrid>
  );
}

export function DayOrderChoice(props: ChoiceProps<DayOrder>): ReactNode {
  return <Choices {...props} options={DAY_ORDERS} />;
}

export function EncodingChoice({ value, onChange }: ChoiceProps<string>): ReactNode {
  // Decoders treat these two labels as one encoding.
  return (
    <Choices
      value={value === 'ISO-8859-1' ? 'windows-1252' : value}
      onChange={onChange}
      options={ENCODINGS}
    />
  );
}

const YEARS_OFFERED = 15;

export function YearChoice({ value, onChange }: ChoiceProps<number>): ReactNode {
  const thisYear = new Date(useLogbook().ports.clock()).getFullYear();
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => String(thisYear - back));
  return (
    <Choices
      value={value?.toString()}
      options={years.map((year) => [year, year])}
      onChange={(year) => onChange(Number(year))}
    />
  );
}

const loadGymNames = async (db: Reader): Promise<string[]> =>
  (await db.live('gyms')).map(({ name }) => name);

export function GymChoice({
  value,
  onChange,
  inFile,
}: ChoiceProps<string> & { inFile: string[] }): ReactNode {
  const names = useLogbookQuery(loadGymNames) ?? [];
  const [typed, setTyped] = useState('');
  const options = distinct([...inFile, ...names, ...(value === undefined ? [] : [value])]);
  const submit = (): void => {
    if (typed.trim() !== '') onChange(typed.trim());
    setTyped('');
  };
  return (
    <View style={styles.stack}>
      <Choices value={value} onChange={onChange} options={options.map((name) => [name, name])} />
      <TextField
        label="New gym’s name"
        value={typed}
        maxLength={NAME_MAX}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      {typed.trim() !== '' && <Button label="Use this gym" onPress={submit} />}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
