import { importLog } from '@logbook/client/import/importLog';
import { loadLastImport } from '@logbook/client/import/lastImport';
import { readForImport, type Reading } from '@logbook/client/import/reading';
import type { Answers } from '@logbook/core/import/answers';
import { plural } from '@logbook/core/text/plural';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { useWrite } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { chooseFile } from './chooseFile';
import { ImportReview } from './ImportReview';
import { ImportSources } from './ImportSources';
import { LastImportPanel } from './LastImportPanel';
import { TaskFooter } from './TaskFooter';
import { useTask } from './useTask';

const ANOTHER_FILE = 'Choose another file';

export function ImportScreen(): ReactNode {
  const logbook = useLogbook();
  const write = useWrite();
  const task = useTask();
  const lastImport = useLogbookQuery(loadLastImport);
  const [reading, setReading] = useState<Reading | null>(null);
  const [finished, setFinished] = useState(false);

  const read = (input: Pick<Reading, 'file' | 'answers' | 'table'>): void =>
    task.run('Reading the file', async (onProgress) =>
      setReading(await readForImport(logbook, input, onProgress)),
    );
  const choose = (): void => chooseFile((file) => read({ file, answers: {}, table: null }));

  if (!reading) {
    const done = finished && Boolean(lastImport);
    return (
      <Screen
        title="Import a log"
        footer={
          <TaskFooter task={task}>
            {done && <Button large kind="primary" label="Done" onPress={goHome} />}
            <Button
              large={!done}
              kind={done ? 'quiet' : 'primary'}
              label="Choose a file"
              onPress={choose}
            />
          </TaskFooter>
        }
      >
        {lastImport && <LastImportPanel lastImport={lastImport} task={task} />}
        {!done && <ImportSources />}
      </Screen>
    );
  }

  const answered = (more: Answers): Reading => ({
    ...reading,
    answers: { ...reading.answers, ...more },
  });
  const { problems = 0, attempts = 0 } = reading.obstacle ? {} : reading.preview.totals;
  const ready = problems + attempts > 0;
  const confirmImport = (): void =>
    task.run('Importing', async (onProgress) => {
      if (reading.obstacle) return;
      await write(importLog, reading.file.name, reading.log, reading.answers, onProgress);
      setFinished(true);
      setReading(null);
    });
  return (
    <Screen
      title="Import a log"
      actions={
        ready && (
          <IconButton
            icon={FolderOpen}
            label={ANOTHER_FILE}
            disabled={task.running !== null}
            onPress={choose}
          />
        )
      }
      footer={
        <TaskFooter task={task}>
          {ready ? (
            <Button
              large
              kind="primary"
              label={`Import ${attempts > 0 ? plural(attempts, 'attempt') : plural(problems, 'problem')}`}
              onPress={confirmImport}
            />
          ) : (
            <Button large label={ANOTHER_FILE} onPress={choose} />
          )}
        </TaskFooter>
      }
    >
      <ImportReview
        reading={reading}
        onAnswer={(more) => read(answered(more))}
        onGradeOrders={(gradeOrders) => setReading(answered({ gradeOrders }))}
      />
    </Screen>
  );
}
