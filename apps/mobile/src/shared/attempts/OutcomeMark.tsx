import type { Outcome } from '@logbook/core/entities/entities';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/ui/theme';

/** A solid tick for a send, a quiet cross for a fail. */
export function OutcomeMark({ outcome }: { outcome: Outcome }): ReactNode {
  const colors = useColors();
  const sent = outcome === 'send';
  const Icon = sent ? Check : X;
  return (
    <View
      role="img"
      aria-label={sent ? 'sent' : 'failed'}
      style={[styles.mark, { backgroundColor: sent ? colors.ink : colors.sunken }]}
    >
      <Icon aria-hidden size={14} strokeWidth={2.5} color={sent ? colors.onInk : colors.muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
