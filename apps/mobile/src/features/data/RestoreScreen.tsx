import type { Backup } from '@logbook/client/backup/openBackup';
import { restoreBackup, type RestoreSummary } from '@logbook/client/backup/restore';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWrite } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { formatDay, formatTime } from '@/ui/dates';
import { LongList } from '@/ui/LongList';
import { Screen } from '@/ui/Screen';
import { Panel, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { deletedDetail, restoredWords } from './restoreWords';
import { TaskFooter } from './TaskFooter';
import { useTask } from './useTask';

export interface OpenedBackup {
  backup: Backup;
  preview: RestoreSummary;
}

interface RestoreScreenProps extends OpenedBackup {
  /** With what was restored, or null if nothing was. */
  onClose: (outcome: string | null) => void;
}

export function RestoreScreen({ backup, preview, onClose }: RestoreScreenProps): ReactNode {
  const write = useWrite();
  const task = useTask();
  const [picked, setPicked] = useState<ReadonlySet<string>>(new Set());
  const { createdAt } = backup.manifest;
  const { deleted } = preview;
  const additions = restoredWords(preview);

  const pick = (id: string, checked: boolean): void =>
    setPicked(new Set(checked ? [...picked, id] : [...picked].filter((other) => other !== id)));
  const restore = (): void =>
    task.run('Restoring', async (onProgress) => {
      const restored = restoredWords(await write(restoreBackup, backup, picked, onProgress));
      onClose(`Restored ${restored || 'nothing new'}.`);
    });

  const header = (
    <View style={styles.header}>
      <Panel>
        <Text variant="caption" tone="muted">
          Backup of {formatDay(createdAt)}, {formatTime(createdAt)}
        </Text>
        <Text variant="heading">
          {additions
            ? `Adds or updates ${additions}.`
            : `Your logbook has everything in this backup${deleted.length > 0 ? ', except what you deleted' : ''}.`}
        </Text>
        <Text tone="muted">Nothing is removed, and nothing newer is overwritten.</Text>
      </Panel>
      {deleted.length > 0 && (
        <Section title="Deleted since: pick what to bring back">
          {deleted.length > 1 && (
            <CheckRow
              title={`All ${deleted.length}`}
              checked={picked.size === deleted.length}
              onChange={(all) => setPicked(new Set(all ? deleted.map(({ id }) => id) : []))}
            />
          )}
        </Section>
      )}
    </View>
  );
  return (
    <Screen
      title="Restore a backup"
      back={false}
      scroll={false}
      footer={
        <TaskFooter task={task}>
          <Button kind="quiet" label="Cancel" onPress={() => onClose(null)} />
          <Button
            large
            kind="primary"
            label="Restore"
            disabled={!additions && picked.size === 0}
            onPress={restore}
          />
        </TaskFooter>
      }
    >
      <LongList
        data={deleted}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderRow={(item) => (
          <CheckRow
            title={item.title}
            detail={deletedDetail(item)}
            checked={picked.has(item.id)}
            onChange={(checked) => pick(item.id, checked)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.xl },
});
