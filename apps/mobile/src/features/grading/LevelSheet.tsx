import { colorHex } from '@logbook/core/entities/fields';
import { swatchHex, swatchNames, swatches, type SwatchName } from '@logbook/core/grades/swatches';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { CheckRow } from '@/ui/CheckRow';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import type { EditableLevel } from './useLevels';

interface LevelSheetProps {
  level: EditableLevel;
  levels: EditableLevel[];
  onClose: () => void;
}

const parseHex = (text: string): ReturnType<typeof colorHex.safeParse> =>
  colorHex.safeParse(text.trim().replace(/^#?/, '#'));

/** A level's colour and rank. Its buttons also move a level for those who can't drag. */
export function LevelSheet({ level, levels, onClose }: LevelSheetProps): ReactNode {
  const [hex, setHex] = useState(level.colorHex);
  const [error, setError] = useState<string>();
  const rankedCount = levels.filter(({ unranked }) => !unranked).length;

  const typeHex = (text: string): void => {
    setHex(text);
    setError(undefined);
    const { data } = parseHex(text);
    if (data) level.change({ colorHex: data, colorFollowsLabel: false });
  };
  const pick = (name: SwatchName): void => {
    typeHex(swatches[name]);
    // A new level is named after its colour, until it is given another label.
    const namedByColor = level.label.trim() === '' || swatchHex(level.label) === level.colorHex;
    const taken = levels.some(({ label }) => swatchHex(label) === swatches[name]);
    if (level.id === null && namedByColor && !taken) level.change({ label: name });
  };
  const finish = (): void => {
    const message = parseHex(hex).error?.issues[0]?.message;
    if (message) setError(message);
    else onClose();
  };

  return (
    <Sheet
      title={level.label.trim() || 'New level'}
      onClose={onClose}
      footer={<Button large kind="primary" label="Done" onPress={finish} />}
    >
      <Field label="Colour">
        <ChipGrid>
          {swatchNames.map((name) => (
            <Chip
              key={name}
              label={name}
              dot={swatches[name]}
              selected={swatches[name] === level.colorHex}
              onPress={() => pick(name)}
            />
          ))}
        </ChipGrid>
      </Field>
      <TextField
        label="Hex colour"
        value={hex}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={typeHex}
        onSubmitEditing={finish}
      />
      {!level.unranked && (
        <Field label={`Rank ${level.index + 1} of ${rankedCount}, from the easiest`}>
          <ButtonRow>
            <Button
              icon={ArrowUp}
              label="Move up"
              disabled={!level.moveUp}
              onPress={level.moveUp}
            />
            <Button
              icon={ArrowDown}
              label="Move down"
              disabled={!level.moveDown}
              onPress={level.moveDown}
            />
          </ButtonRow>
        </Field>
      )}
      <CheckRow
        title="Unranked"
        detail="For a joker or wildcard. It sorts last and is never your highest grade."
        checked={level.unranked}
        onChange={level.setUnranked}
      />
    </Sheet>
  );
}
