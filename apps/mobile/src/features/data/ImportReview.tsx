import type { Reading } from '@logbook/client/import/reading';
import { Question, type Answers, type Subject } from '@logbook/core/import/answers';
import { encodingSample } from '@logbook/core/import/table/Table';
import { quoted } from '@logbook/core/import/words';
import type { ReactNode } from 'react';
import { Panel, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { ColumnList } from './ColumnList';
import { Fold } from './Fold';
import { GradeOrder } from './GradeOrder';
import { Assumptions, ChangedRows, FirstRows } from './ImportRows';
import { ImportTotals } from './ImportTotals';
import { QuestionControl } from './QuestionControl';
import { RowRemarks } from './RowRemarks';
import { ValueRows } from './ValueRows';

interface ImportReviewProps {
  reading: Reading;
  onAnswer: (answers: Answers) => void;
  onGradeOrders: (orders: Record<string, string[]>) => void;
}

/** Everything about the reading that can be changed, folded unless it needs attention. */
function Details({ reading, onAnswer, onGradeOrders }: ImportReviewProps): ReactNode {
  const { table, answers, interpretation } = reading;
  if (!table || !interpretation) return null;
  const preview = reading.obstacle ? null : reading.preview;
  const sample = encodingSample(table);
  const { sheet, sheets = [] } = table.workbook ?? {};
  const answered = (title: string, detail: string | undefined, subject: Subject): ReactNode =>
    detail !== undefined && (
      <Fold title={title} detail={detail}>
        <QuestionControl subject={subject} reading={reading} onAnswer={onAnswer} />
      </Fold>
    );
  return (
    <Section title="How the file is read">
      {preview && <RowRemarks title="Skipped" remarks={preview.skipped} />}
      {preview && <RowRemarks title="Imported with a change" remarks={preview.adjusted} />}
      {preview?.gradeChanges.map((change) => (
        <GradeOrder
          key={change.systemName}
          change={change}
          order={new Map(Object.entries(answers.gradeOrders ?? {})).get(change.systemName)}
          onChange={(order) => onGradeOrders({ [change.systemName]: order })}
        />
      ))}
      {sample !== null &&
        answered(
          'Letters and accents',
          `If ${quoted(sample)} looks wrong, choose the file’s language`,
          { topic: 'encoding' },
        )}
      {sheets.length > 1 && answered('Sheet', sheet, { topic: 'sheet', names: sheets })}
      {answered('Gym', answers.gym, { topic: 'gym' })}
      {answered(
        'Dates',
        answers.dayOrder && `The ${answers.dayOrder === 'dayFirst' ? 'day' : 'month'} comes first`,
        { topic: 'dayOrder' },
      )}
      {answered('Year of the first date', answers.year?.toString(), { topic: 'year' })}
      {interpretation.lists.map((list) => (
        <ValueRows
          key={`${list.kind} ${list.column.index}`}
          list={list}
          onChange={(values) => onAnswer({ values })}
        />
      ))}
      <ColumnList
        interpretation={interpretation}
        onChange={(column, field) => onAnswer({ columns: { [column]: field } })}
      />
    </Section>
  );
}

/** What a file would add, or the next question about it. */
export function ImportReview(props: ImportReviewProps): ReactNode {
  const { reading, onAnswer } = props;
  const { file, obstacle } = reading;
  const question = obstacle instanceof Question ? obstacle : null;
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
          <Text variant="heading" role="alert" tone={question ? 'ink' : 'danger'}>
            {obstacle?.message}
          </Text>
        )}
      </Panel>
      {question && (
        <QuestionControl subject={question.subject} reading={reading} onAnswer={onAnswer} />
      )}
      {preview && (
        <>
          <ChangedRows changes={preview.changes} onChange={(choices) => onAnswer({ choices })} />
          {preview.totals.attempts > 0 && <FirstRows rows={preview.firstRows} />}
          <Assumptions assumptions={preview.assumptions} />
        </>
      )}
      <Details {...props} />
    </>
  );
}
