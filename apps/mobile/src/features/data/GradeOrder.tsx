import { sorted } from '@logbook/core/collections';
import { chosenOrder } from '@logbook/core/import/grades/orderGrades';
import type { GradeChange } from '@logbook/core/import/plan/planLevels';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '@/ui/Dot';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Fold } from './Fold';

interface GradeOrderProps {
  change: GradeChange;
  /** The ranked labels as the climber has arranged them, if they have. */
  order: string[] | undefined;
  onChange: (order: string[]) => void;
}

/** A grading system as the import leaves it. Its new grades can be moved. */
export function GradeOrder({ change, order, onChange }: GradeOrderProps): ReactNode {
  const ranked = change.levels
    .filter(({ level }) => !level.unranked)
    .map(({ level }) => level.label);
  const labels = chosenOrder(ranked, order);
  const placeOf = (label: string): number =>
    labels.includes(label) ? labels.indexOf(label) : labels.length;
  const move = (label: string, by: number): void => {
    const others = labels.filter((other) => other !== label);
    others.splice(placeOf(label) + by, 0, label);
    onChange(others);
  };
  const levels = sorted(change.levels, (a, b) => placeOf(a.level.label) - placeOf(b.level.label));
  const isMixed = levels.some(({ isNew }) => !isNew);
  return (
    <Fold
      title={`Order of grades at ${change.gymNames.join(', ')}`}
      detail={
        change.isGuessed
          ? 'Easiest first. This is a guess, so check it.'
          : `From ${labels[0] ?? 'none'} to ${labels.at(-1) ?? 'none'}`
      }
      startsOpen={change.isGuessed}
    >
      {levels.map(({ level: { label, colorHex, unranked }, isNew }, index) => (
        <ListRow
          key={label}
          title={label}
          detail={unranked ? 'Unranked' : isMixed && isNew ? 'New' : null}
          leading={<Dot color={colorHex} size={20} />}
          action={
            isNew &&
            !unranked &&
            labels.length > 1 && (
              <View style={styles.arrows}>
                <IconButton
                  icon={ArrowUp}
                  label={`Make ${label} easier`}
                  disabled={index === 0}
                  onPress={() => move(label, -1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={`Make ${label} harder`}
                  disabled={index === labels.length - 1}
                  onPress={() => move(label, 1)}
                />
              </View>
            )
          }
        />
      ))}
    </Fold>
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: 'row' } });
