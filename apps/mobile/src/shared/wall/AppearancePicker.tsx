import type { Gym } from '@logbook/core/entities/entities';
import { swatchNames, swatches } from '@logbook/core/grades/swatches';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import type { Wall, WallDraft } from '@logbook/core/wall/wall';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { contrast } from '@/ui/contrast';
import { TARGET, radius, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Hold } from '../problems/Hold';
import { PositionChoice } from './PositionChoice';
import { useWallPhoto } from './useWallPhoto';

/** The common colours fill the row, and the rare ones are a scroll away. */
const COLORS_IN_SIGHT = 8;

interface HoldColorRowProps {
  value: string | null;
  onChange: (holdColor: string | null) => void;
}

function HoldColorRow({ value, onChange }: HoldColorRowProps): ReactNode {
  const styles = useStyles();
  const { surface } = useColors();
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(0);
  const [room, setRoom] = useState(0);
  const width = Math.max(TARGET, room / COLORS_IN_SIGHT);
  const chosen = swatchNames.findIndex((name) => name === value);
  useEffect(() => {
    if (chosen < 0 || room === 0) return;
    // The row moves only as far as brings the chosen colour into sight.
    const x = Math.max((chosen + 1) * width - room, Math.min(scrolled.current, chosen * width));
    row.current?.scrollTo({ x, animated: false });
  }, [chosen, room, width]);
  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      {swatchNames.map((name) => (
        <Touchable
          key={name}
          aria-label={`${name} holds`}
          selected={name === value}
          onPress={() => onChange(name === value ? null : name)}
          style={[styles.color, { width }, name === value && styles.chosen]}
        >
          <Hold holdColor={name} ground={surface} width={31} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

interface AppearancePickerProps {
  gym: Gym;
  wall: Wall | undefined;
  draft: WallDraft;
  onChange: (patch: Partial<ProblemDraft>) => void;
}

/**
 * One tap to tell a new problem from its neighbours: its hold colour or, where holds show the
 * grade, its position. On a photo, the pin gives the position.
 */
export function AppearancePicker({ gym, wall, draft, onChange }: AppearancePickerProps): ReactNode {
  const styles = useStyles();
  const photo = useWallPhoto(wall);
  if (gym.holdsShowGrade && photo && !draft.position) return null;
  return gym.holdsShowGrade ? (
    <View style={[styles.bar, styles.positions]}>
      <PositionChoice
        value={draft.position ?? null}
        onChange={(position) => onChange({ position })}
      />
    </View>
  ) : (
    <View style={styles.bar}>
      <HoldColorRow
        value={draft.holdColor ?? null}
        onChange={(holdColor) => onChange({ holdColor })}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.line,
    // On a dark surface a black hold would look empty.
    backgroundColor: contrast(swatches.Black, colors.surface) < 2 ? colors.sunken : colors.surface,
  },
  positions: { paddingHorizontal: space.sm },
  color: {
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  chosen: { borderColor: colors.ink },
}));
