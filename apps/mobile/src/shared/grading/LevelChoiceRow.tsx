import type { LevelInput } from '@logbook/core/grades/systemInput';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Dot } from '@/ui/Dot';
import { ListRow } from '@/ui/ListRow';
import { space } from '@/ui/theme';

interface LevelChoiceRowProps {
  level: Pick<LevelInput, 'label' | 'colorHex'>;
  detail?: string;
  choice: string;
  /** The choice as a screen reader says it. */
  spoken: string;
  open: boolean;
  onToggle: () => void;
  /** The options, which show while it is open. */
  children: ReactNode;
}

/** A level beside the grade chosen for it, which unfolds the other options. */
export function LevelChoiceRow({
  level,
  detail,
  choice,
  spoken,
  open,
  onToggle,
  children,
}: LevelChoiceRowProps): ReactNode {
  return (
    <View>
      <ListRow
        title={level.label}
        detail={detail}
        leading={<Dot color={level.colorHex} size={24} />}
        action={
          <Button
            iconAfter
            icon={open ? ChevronUp : ChevronDown}
            label={choice}
            aria-label={spoken}
            aria-expanded={open}
            onPress={onToggle}
          />
        }
      />
      {open && <View style={styles.options}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ options: { paddingVertical: space.sm } });
