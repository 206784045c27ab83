import type { GradeLevel } from '@logbook/core/entities/entities';
import { compareLevels } from '@logbook/core/grades/order';
import type { GradeScale } from '@logbook/core/progress/log';
import { ranges, type Range } from '@logbook/core/progress/range';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { IconButton } from '@/ui/IconButton';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { GradeFilter } from './GradeFilter';

interface ScopeBarProps {
  range: Range;
  onRange: (range: Range) => void;
  /** The systems that the grade filter offers, and the levels that it has. */
  scales: GradeScale[];
  levels: GradeLevel[];
  onLevels: (levels: GradeLevel[]) => void;
}

/** The range and the grades that the charts cover. */
export function ScopeBar({ range, onRange, scales, levels, onLevels }: ScopeBarProps): ReactNode {
  const [filtering, setFiltering] = useState(false);

  function toggle(level: GradeLevel): void {
    const others = levels.filter(({ id }) => id !== level.id);
    onLevels(others.length < levels.length ? others : [...others, level].sort(compareLevels));
  }

  return (
    <View style={styles.bar}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <View style={styles.line}>
          <View style={styles.ranges}>
            <ChipRow gap={space.xs + 1}>
              {ranges.map((name) => (
                <Chip
                  key={name}
                  label={name}
                  selected={name === range}
                  onPress={() => onRange(name)}
                />
              ))}
            </ChipRow>
          </View>
          <IconButton
            icon={SlidersHorizontal}
            label="Filter by grade"
            disabled={scales.length === 0}
            onPress={() => setFiltering(true)}
          />
        </View>
        {levels.length > 0 && (
          <ChipRow>
            {levels.map((level) => (
              <Chip
                key={level.id}
                label={level.label}
                aria-label={`Remove ${level.label} from the filter`}
                icon={X}
                onPress={() => toggle(level)}
              />
            ))}
          </ChipRow>
        )}
      </TextScaleLimit>
      {filtering && (
        <GradeFilter
          scales={scales}
          chosen={levels}
          onToggle={toggle}
          onClose={() => setFiltering(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs + 1 },
  ranges: { flex: 1 },
});
