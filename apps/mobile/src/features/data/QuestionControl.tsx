import type { Reading } from '@logbook/client/import/reading';
import type { Answers, Option, Subject } from '@logbook/core/import/answers';
import { columnName } from '@logbook/core/import/reading/columns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/ui/ListRow';
import { examplesOf, fieldTitle, isUsed } from './ColumnList';
import { Choices, DayOrderChoice, EncodingChoice, GymChoice, YearChoice } from './importChoices';
import { ValueQuestion } from './ValueQuestion';

interface QuestionControlProps {
  subject: Subject;
  reading: Reading;
  onAnswer: (answers: Answers) => void;
}

const GYMS_OFFERED = 10;

/** What answers a question, or changes its answer. */
export function QuestionControl({ subject, reading, onAnswer }: QuestionControlProps): ReactNode {
  const { answers, table, interpretation } = reading;
  switch (subject.topic) {
    case 'gym': {
      const places = interpretation?.lists.find(({ kind }) => kind === 'place')?.values ?? [];
      const inFile = places.flatMap(({ meaning }) => meaning || []).slice(0, GYMS_OFFERED);
      return (
        <GymChoice value={answers.gym} inFile={inFile} onChange={(gym) => onAnswer({ gym })} />
      );
    }
    case 'dayOrder':
      return (
        <DayOrderChoice value={answers.dayOrder} onChange={(dayOrder) => onAnswer({ dayOrder })} />
      );
    case 'year':
      return <YearChoice value={answers.year} onChange={(year) => onAnswer({ year })} />;
    case 'encoding':
      return (
        <EncodingChoice
          value={table?.csv?.encoding}
          onChange={(encoding) => onAnswer({ encoding })}
        />
      );
    case 'sheet':
      return (
        <Choices
          options={subject.names.map((name) => [name, name])}
          value={table?.workbook?.sheet}
          onChange={(sheet) => onAnswer({ sheet })}
        />
      );
    case 'values':
      return <ValueQuestion list={subject.list} onAnswer={(values) => onAnswer({ values })} />;
    case 'choice':
      return (
        <Choices
          options={subject.options}
          value={undefined}
          onChange={(choice) => onAnswer({ choices: { [subject.id]: choice } })}
        />
      );
    case 'column':
      return (
        <Choices
          options={[...subject.likely, null].map((field): Option => [
            field ?? '',
            fieldTitle(field),
          ])}
          value={undefined}
          onChange={(name) =>
            onAnswer({
              columns: { [subject.column]: subject.likely.find((field) => field === name) ?? null },
            })
          }
        />
      );
    case 'field':
      return (
        <View>
          {interpretation?.columns.filter(isUsed).map((column) => (
            <ListRow
              key={column.index}
              chevron
              title={columnName(column)}
              detail={examplesOf(column)}
              onPress={() => onAnswer({ columns: { [column.index]: subject.field } })}
            />
          ))}
        </View>
      );
  }
}
