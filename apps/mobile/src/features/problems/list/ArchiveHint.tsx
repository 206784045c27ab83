import { includingArchived } from '@logbook/core/views/matches';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { space } from '@/ui/theme';
import type { ListedView } from './useListedView';

/** Under a search's results, if it left archived problems out. */
export function ArchiveHint({ listed }: { listed: ListedView }): ReactNode {
  if (!listed.hidesArchived || listed.loading) return null;
  const status = includingArchived(listed.view.filter.status);
  return (
    <Button
      icon={Archive}
      label="Search archived problems too"
      onPress={() => listed.apply({ filter: { status } })}
      style={styles.hint}
    />
  );
}

const styles = StyleSheet.create({ hint: { alignSelf: 'center', marginTop: space.lg } });
