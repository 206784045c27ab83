import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { loadProblemsAround } from '@logbook/client/history/attemptChoices';
import { loadProblemsUp } from '@logbook/client/wall/problemsUp';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { MINUTE } from '@logbook/core/time';
import { wallOrder } from '@logbook/core/wall/wall';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormScroll } from '@/platform/FormScroll';
import { LevelChips } from '@/shared/grading/LevelChips';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Tile } from '@/shared/wall/Tile';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { useNow } from '@/ui/useNow';

const PAGE_SIZE = 30;
const ALL = 'all';
const OLDER = 'older';

interface Picking {
  /** A problem's id is in it once for each of its rows. */
  pickedIds: string[];
  onPick: (problemId: string) => void;
}

interface TilesProps extends Picking {
  problems: ProblemHistory[];
  withArea: boolean;
  onMore: (() => void) | false;
}

function Tiles({ problems, withArea, pickedIds, onPick, onMore }: TilesProps): ReactNode {
  const styles = useStyles();
  const now = useNow(MINUTE);
  if (problems.length === 0) return <Text tone="muted">There are none here.</Text>;
  return (
    <>
      <View style={styles.grid}>
        {problems.map((history) => {
          const { id } = history.problem;
          const rowCount = pickedIds.filter((picked) => picked === id).length;
          return (
            <Tile
              key={id}
              history={history}
              now={now}
              withArea={withArea}
              selected={rowCount > 0}
              onPress={() => onPick(id)}
            >
              {rowCount > 1 && (
                <Text variant="tiny" tone="onInk" style={styles.count}>{`×${rowCount}`}</Text>
              )}
            </Tile>
          );
        })}
      </View>
      {onMore && <Button label="Show more" onPress={onMore} />}
    </>
  );
}

interface ChoiceProps extends Picking {
  layout: GymLayout;
  /** When the session was. */
  at: number;
}

/** By grade, every problem that the gym has had, with those set nearest the session first. */
function OlderTiles({ layout: { gym, levels }, at, ...picking }: ChoiceProps): ReactNode {
  const [{ levelId, limit }, setShown] = useState({ levelId: '', limit: PAGE_SIZE });
  const found = useLogbookQuery(loadProblemsAround, { gymId: gym.id, levelId, at, limit });
  return (
    <>
      <Field label="Grade" hint="Archived problems are here too">
        <LevelChips
          levels={levels}
          isSelected={({ id }) => id === levelId}
          onPress={({ id }) => setShown({ levelId: id, limit: PAGE_SIZE })}
        />
      </Field>
      {found && levelId !== '' && (
        <Tiles
          {...picking}
          withArea
          problems={found.problems}
          onMore={found.more && (() => setShown({ levelId, limit: limit + PAGE_SIZE }))}
        />
      )}
    </>
  );
}

function Walls({ up, ...props }: ChoiceProps & { up: ProblemHistory[] }): ReactNode {
  const styles = useStyles();
  const { layout, pickedIds, onPick } = props;
  const [chosen, setChosen] = useState(up.length > 0 ? ALL : OLDER);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const areas = layout.areas.filter(({ id }) => up.some(({ area }) => area?.id === id));
  const choices = [{ id: ALL, name: 'All walls' }, ...areas, { id: OLDER, name: 'Older' }];
  const shown = wallOrder(up, null).filter(({ area }) => chosen === ALL || area?.id === chosen);
  return (
    <>
      <ChipRow>
        {choices.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === chosen} onPress={() => setChosen(id)} />
        ))}
      </ChipRow>
      <FormScroll key={chosen} contentContainerStyle={styles.content}>
        {chosen === OLDER ? (
          <OlderTiles {...props} />
        ) : (
          <Tiles
            pickedIds={pickedIds}
            onPick={onPick}
            withArea={chosen === ALL}
            problems={shown.slice(0, limit)}
            onMore={shown.length > limit && (() => setLimit(limit + PAGE_SIZE))}
          />
        )}
      </FormScroll>
    </>
  );
}

/** The wall's tiles. Each tap adds a row, and the sheet stays open for the next. */
export function KnownProblemsSheet({
  onClose,
  ...props
}: ChoiceProps & { onClose: () => void }): ReactNode {
  const up = useLogbookQuery(loadProblemsUp, props.layout.gym);
  return (
    <Sheet
      title="Which ones?"
      scroll={false}
      onClose={onClose}
      footer={<Button large kind="primary" label="Done" onPress={onClose} />}
    >
      {up && <Walls {...props} up={up} />}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  grid: { marginHorizontal: -space.xs, flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  count: {
    position: 'absolute',
    right: -space.xs,
    bottom: -2,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
}));
