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
import { isOutage } from './syncWords';

function Badge({ connection }: { connection: Connection }): ReactNode {
  const colors = useColors();
  const count = useLogbookQuery(loadBadgeCount) ?? 0;
  const { failure } = useSyncStatus(connection);
  const [open, setOpen] = useState(false);
  // Every tab has a badge, and one that is out of sight no longer follows the count.
  const shown = useIsFocused() && count > 0;
  const amount = count > BADGE_MOST ? `${BADGE_MOST}+` : count;
  const needsAttention = failure !== null && !isOutage(failure);
  const Icon = needsAttention ? CloudAlert : failure ? CloudOff : CloudUpload;
  const tone = needsAttention ? 'danger' : 'muted';
  return (
    <>
      {shown && (
        <Touchable
          testID="sync-badge"
          aria-label={`${amount} waiting to sync${needsAttention ? ', needs attention' : ''}`}
          onPress={() => setOpen(true)}
          style={styles.badge}
        >
          <Icon aria-hidden size={16} color={colors[tone]} />
          <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.4}>
            {amount}
          </Text>
        </Touchable>
      )}
      {open && <SyncSheet connection={connection} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Counts what hasn't reached the server. A logbook with no account has nothing to sync. */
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
