import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/ui/ListRow';
import { space, useColors } from '@/ui/theme';

interface FoldProps {
  title: string;
  detail?: string;
  /** For what needs the climber's attention. */
  startsOpen?: boolean;
  children: ReactNode;
}

/** A row that opens to show more. */
export function Fold({ title, detail, startsOpen = false, children }: FoldProps): ReactNode {
  const colors = useColors();
  const [open, setOpen] = useState(startsOpen);
  const Icon = open ? ChevronUp : ChevronDown;
  return (
    <View>
      <ListRow
        title={title}
        detail={detail}
        aria-expanded={open}
        trailing={<Icon aria-hidden size={18} color={colors.muted} />}
        onPress={() => setOpen(!open)}
      />
      {open && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingLeft: space.lg, paddingBottom: space.sm } });
