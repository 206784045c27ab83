import type { Reading } from '@logbook/client/import/reading';
import { Question, type Answers, type Topic } from '@logbook/core/import/answers';
import { encodingSample } from '@logbook/core/import/table';
import type { ReactNode } from 'react';
import { Panel, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { ColumnList } from './ColumnList';
import { GradeOrder } from './GradeOrder';
import { DayOrderChoice, EncodingChoice, GymChoice } from './importChoices';
import { ImportTotals } from './ImportTotals';
import { RowRemarks } from './RowRemarks';

interface ImportReviewProps {
  reading: Reading;
  onAnswer: (answers: Answers) => void;
  onGradeOrders: (orders: Record<string, string[]>) => void;
}

/** What a file would add, or what stands in the way, and everything that can be corrected. */
export function ImportReview({ reading, onAnswer, onGradeOrders }: ImportReviewProps): ReactNode {
  const { file, table, answers, obstacle } = reading;
  const asked = obstacle instanceof Question ? obstacle.topic : null;
  const shows = (topic: Topic): boolean => asked === topic || answers[topic] !== undefined;
  const sample = table && encodingSample(table);
  const orders = answers.gradeOrders ?? {};
  const preview = reading.obstacle ? null : reading.preview;
  return (
    <>
      <Panel>
        <Text variant="caption" tone="muted">
          {file.name}
        </Text>
        {preview ? (
          <ImportTotals preview={preview} />
        ) : (
          <Text variant="heading" role="alert" tone={asked ? 'ink' : 'danger'}>
            {obstacle?.message}
          </Text>
        )}
      </Panel>
      {shows('gym') && (
        <Section title="Where you climbed">
          <GymChoice value={answers.gym} onChange={(gym) => onAnswer({ gym })} />
        </Section>
      )}
      {shows('dayOrder') && (
        <Section title="Dates">
          <DayOrderChoice
            value={answers.dayOrder}
            onChange={(dayOrder) => onAnswer({ dayOrder })}
          />
        </Section>
      )}
      {(shows('encoding') || sample !== null) && (
        <Section title="Letters and accents">
          {sample !== null && (
            <Text numberOfLines={4}>If “{sample}” looks wrong, choose the file’s language.</Text>
          )}
          <EncodingChoice value={table?.encoding} onChange={(encoding) => onAnswer({ encoding })} />
        </Section>
      )}
      {preview && <RowRemarks title="Skipped" remarks={preview.skipped} />}
      {preview && <RowRemarks title="Imported with a change" remarks={preview.adjusted} />}
      {preview?.gradeChanges.map((change) => (
        <GradeOrder
          key={change.systemName}
          change={change}
          order={new Map(Object.entries(orders)).get(change.systemName)}
          onChange={(order) => onGradeOrders({ ...orders, [change.systemName]: order })}
        />
      ))}
      {table && (
        <ColumnList
          table={table}
          chosen={answers.mapping}
          onChange={(mapping) => onAnswer({ mapping })}
        />
      )}
    </>
  );
}
