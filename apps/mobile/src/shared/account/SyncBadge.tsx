import type { Connection } from '@logbook/client/account/connection';
import { BADGE_MOST, loadBadgeCount } from '@logbook/client/sync/waiting';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/Text';
import { TARGET, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useLogbookQuery } from '../logbook/useLogbookQuery';
import { useConnection, useSyncStatus } from './connection';
import { SyncSheet } from './SyncSheet';
import { isStopped } from './syncWords';

function Badge({ connection }: { connection: Connection }): ReactNode {
  const colors = useColors();
  const count = useLogbookQuery(loadBadgeCount) ?? 0;
  const { failure } = useSyncStatus(connection);
  const [open, setOpen] = useState(false);
  const stopped = isStopped(failure);
  // Every tab has a badge, and one that is out of sight no longer follows the count.
  const shown = useIsFocused() && (count > 0 || stopped);
  const amount = count > BADGE_MOST ? `${BADGE_MOST}+` : count;
  const facts = [count > 0 && `${amount} waiting to sync`, stopped && 'Sync has stopped'];
  const Icon = stopped ? CloudAlert : failure ? CloudOff : CloudUpload;
  const tone = stopped ? 'danger' : 'muted';
  return (
    <>
      {shown && (
        <Touchable
          testID="sync-badge"
          aria-label={facts.filter(Boolean).join('. ')}
          onPress={() => setOpen(true)}
          style={styles.badge}
        >
          <Icon aria-hidden size={count > 0 ? 16 : 20} color={colors[tone]} />
          {count > 0 && (
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.4}>
              {amount}
            </Text>
          )}
        </Touchable>
      )}
      {open && <SyncSheet connection={connection} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Counts what hasn't reached the server, and shows when sync has stopped. */
export function SyncBadge(): ReactNode {
  const connection = useConnection();
  return connection && <Badge connection={connection} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
