import {
  equivalentsOf,
  gradeAt,
  scaleGrades,
  type GradeScale,
} from '@logbook/core/grades/equivalents';
import { equivalentsFault } from '@logbook/core/grades/systemInput';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LevelChoiceRow } from '@/shared/grading/LevelChoiceRow';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { EditableLevel } from './useLevels';

const SOURCES = { given: 'Your choice', label: 'From its label', filled: 'Filled in' };

interface EquivalentsSheetProps {
  /** The ranked ones. */
  levels: EditableLevel[];
  scale: GradeScale;
  onScale: (scale: GradeScale) => void;
  onClose: () => void;
}

export function EquivalentsSheet({
  levels,
  scale,
  onScale,
  onClose,
}: EquivalentsSheetProps): ReactNode {
  const [openKey, setOpenKey] = useState<string | null>(null);
  const equivalents = equivalentsOf(levels);
  const fault = equivalentsFault(levels);
  const give = (level: EditableLevel, equivalent: string | null): void => {
    level.change({ equivalent });
    setOpenKey(null);
  };
  return (
    <Sheet
      title="V or Font equivalents"
      onClose={onClose}
      footer={
        <>
          {fault !== undefined && (
            <Text variant="caption" tone="danger" role="alert">
              {fault}
            </Text>
          )}
          <Button large kind="primary" label="Done" onPress={onClose} />
        </>
      }
    >
      <Text tone="muted">
        Give two, such as the easiest and the hardest, and the rest are filled in. You can change
        any of them.
      </Text>
      <View>
        <ChipGrid>
          <Chip label="V scale" selected={scale === 'V'} onPress={() => onScale('V')} />
          <Chip label="Font" selected={scale === 'Font'} onPress={() => onScale('Font')} />
        </ChipGrid>
        {levels.map((level, index) => {
          const equivalent = equivalents[index];
          const grade = equivalent && gradeAt(equivalent.difficulty, scale);
          return (
            <LevelChoiceRow
              key={level.key}
              level={{ label: level.name, colorHex: level.colorHex }}
              detail={equivalent ? SOURCES[equivalent.source] : undefined}
              choice={grade ?? 'Choose'}
              spoken={grade ? `${level.name} is about ${grade}` : `Choose for ${level.name}`}
              open={openKey === level.key}
              onToggle={() => setOpenKey(openKey === level.key ? null : level.key)}
            >
              <ChipGrid>
                {scaleGrades(scale).map((option) => (
                  <Chip
                    key={option}
                    label={option}
                    selected={option === grade}
                    onPress={() => give(level, option)}
                  />
                ))}
                {equivalent?.source === 'given' && (
                  <Chip label="Clear" onPress={() => give(level, null)} />
                )}
              </ChipGrid>
            </LevelChoiceRow>
          );
        })}
      </View>
    </Sheet>
  );
}
