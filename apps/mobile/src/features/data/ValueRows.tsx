import type { Reader } from '@logbook/client/store/Reader';
import { distinct } from '@logbook/core/collections';
import { NAME_MAX } from '@logbook/core/entities/fields';
import type { Option } from '@logbook/core/import/answers';
import { UNGRADED } from '@logbook/core/import/grades/scales';
import { columnName } from '@logbook/core/import/reading/columns';
import { LEFT_OUT, type ListedValue, type ValueList } from '@logbook/core/import/reading/Glossary';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { useState, type ReactNode } from 'react';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { ListRow } from '@/ui/ListRow';
import { OptionSheet } from '@/ui/OptionSheet';
import { TextField } from '@/ui/TextField';
import { Fold } from './Fold';
import { ShortList } from './ShortList';
import {
  isTicked,
  listTitles,
  meaningOptions,
  meaningTitle,
  tickMeaning,
  valueName,
} from './valueWords';

interface MeaningSheetProps {
  title: string;
  value: string | undefined;
  onChange: (meaning: string) => void;
  onClose: () => void;
}

const loadLevelLabels = async (db: Reader): Promise<string[]> =>
  (await db.live('gradeLevels', 'true ORDER BY systemId, rank')).map(({ label }) => label);

/** A grade can be read as one of the logbook's, or as any that is typed. */
function GradeSheet(props: MeaningSheetProps): ReactNode {
  const labels = useLogbookQuery(loadLevelLabels) ?? [];
  const [typed, setTyped] = useState('');
  const grades = distinct([props.value || UNGRADED, UNGRADED, ...labels]).map((label): Option => [
    label,
    label,
  ]);
  const submit = (): void => {
    if (typed.trim() === '') return;
    props.onClose();
    props.onChange(typed.trim());
  };
  return (
    <OptionSheet {...props} options={[[LEFT_OUT, 'Left out'], ...grades]}>
      <TextField
        label="Another grade"
        value={typed}
        maxLength={NAME_MAX}
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      {typed.trim() !== '' && <Button label="Use this grade" onPress={submit} />}
    </OptionSheet>
  );
}

interface ValueRowsProps {
  list: ValueList;
  onChange: (values: Record<string, string>) => void;
}

/** A column's distinct values, each with what it is read as. Any can be changed. */
export function ValueRows({ list, onChange }: ValueRowsProps): ReactNode {
  const [editing, setEditing] = useState<ListedValue | null>(null);
  const sheet = editing && {
    title: `Read ${valueName(editing)} as`,
    value: editing.meaning,
    onChange: (meaning: string) => onChange({ [editing.id]: meaning }),
    onClose: () => setEditing(null),
  };
  const renderValue = (value: ListedValue): ReactNode =>
    isTicked(list) ? (
      <CheckRow
        key={value.id}
        title={value.text || valueName(value)}
        detail={plural(value.rows, 'row')}
        checked={Boolean(value.meaning)}
        onChange={(ticked) => onChange({ [value.id]: tickMeaning(value, ticked) })}
      />
    ) : (
      <ListRow
        key={value.id}
        chevron
        title={valueName(value)}
        detail={dotted(meaningTitle(list, value), plural(value.rows, 'row'))}
        onPress={() => setEditing(value)}
      />
    );
  return (
    <Fold
      title={listTitles[list.kind]}
      detail={`${plural(list.values.length, 'value')} in ${columnName(list.column)}`}
    >
      <ShortList items={list.values} renderItem={renderValue} />
      {sheet &&
        (list.kind === 'grade' ? (
          <GradeSheet {...sheet} />
        ) : (
          <OptionSheet {...sheet} options={meaningOptions(list)} />
        ))}
    </Fold>
  );
}
