import type { DoneReset, WallReset } from '@logbook/client/wall/resetWall';
import { loadWallPhoto } from '@logbook/client/wall/wallPhoto';
import {
  isFromBefore,
  resetTimes,
  type ResetTarget,
  type ResetTimeName,
} from '@logbook/core/problems/wallReset';
import { plural } from '@logbook/core/text/plural';
import { MINUTE } from '@logbook/core/time';
import { useState, type ReactNode } from 'react';
import { useDiscardGuard } from '@/shared/forms/useDiscardGuard';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { WholePhoto } from '@/shared/photos/WholePhoto';
import type { NewWallPhoto } from '@/shared/wall/newWallPhoto';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/useNow';
import { GoneTiles } from './GoneTiles';
import { useResetWall } from './useResetWall';
import { useTicks } from './useTicks';

interface TakeDownProps {
  target: ResetTarget;
  newPhoto: NewWallPhoto | null;
  /** The button's label while nothing is ticked. */
  nextStep: string;
  onDone: (done: DoneReset, resetAt: number) => void;
  /** The way to choose another target. */
  children: ReactNode;
}

/** Say about when it was reset, untick what stays, and archive the rest. */
export function TakeDown({
  target,
  newPhoto,
  nextStep,
  onDone,
  children,
}: TakeDownProps): ReactNode {
  const now = useNow(MINUTE);
  const { problems } = target;
  const times = resetTimes(now);
  // If "Today" would leave everything, only a new photo explains why the climber is here.
  const [when, setWhen] = useState<ResetTimeName>(
    newPhoto || problems.some((each) => isFromBefore(each, times.Today)) ? 'Today' : 'Just now',
  );
  const { goneIds, stillUpIds, change } = useTicks(problems, (history) =>
    isFromBefore(history, times[when]),
  );
  const gone = new Set(goneIds);

  const oldPhoto = useLogbookQuery(loadWallPhoto, target.kind === 'area' ? target.id : null);
  const [saidToRemove, setSaidToRemove] = useState<boolean>();
  const pinsStay = problems.some(({ problem, pin }) => pin && !gone.has(problem.id));
  const removesPhoto = saidToRemove ?? (gone.size > 0 && !pinsStay);
  const photo: WallReset['photo'] =
    newPhoto ?? (oldPhoto && removesPhoto ? { areaId: oldPhoto.areaId, files: null } : undefined);

  const release = useDiscardGuard(newPhoto !== null);
  const save = useResetWall((done) => {
    release();
    onDone(done, Math.min(now, times[when]));
  });
  return (
    <Screen
      title={newPhoto ? 'What is still up?' : 'Wall reset'}
      scroll={false}
      footer={
        <Button
          large
          kind="primary"
          label={gone.size > 0 ? `Archive ${plural(gone.size, 'problem')}` : nextStep}
          onPress={() => save({ goneIds, stillUpIds, photo })}
        />
      }
    >
      <GoneTiles
        problems={problems}
        now={now}
        withAreas={target.kind === 'grade'}
        goneIds={gone}
        onChange={change}
      >
        {newPhoto ? <WholePhoto photo={newPhoto.files} maxHeight={240} /> : children}
        <Field label="About when was it reset?" hint="What you have climbed since then stays.">
          <ChipGrid>
            {(Object.keys(times) as ResetTimeName[]).map((name) => (
              <Chip
                key={name}
                label={name}
                selected={name === when}
                onPress={() => setWhen(name)}
              />
            ))}
          </ChipGrid>
        </Field>
        {oldPhoto && !newPhoto && (
          <CheckRow
            title="Remove the old photo"
            checked={removesPhoto}
            onChange={setSaidToRemove}
          />
        )}
        {problems.length === 0 && (
          <Text variant="caption" tone="muted">
            Nothing to archive.
          </Text>
        )}
      </GoneTiles>
    </Screen>
  );
}
