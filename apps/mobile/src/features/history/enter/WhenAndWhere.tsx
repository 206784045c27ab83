import { loadTimesError } from '@logbook/client/history/enterSession';
import type { Gym } from '@logbook/core/entities/entities';
import type { SessionDraft } from '@logbook/core/sessions/sessionDraft';
import { instantOn, noonOf, type SessionTimes } from '@logbook/core/sessions/sessionTimes';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Chip } from '@/ui/Chip';
import { formatDay, formatTime } from '@/ui/dates';
import { OptionSheet } from '@/ui/OptionSheet';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { shortLength } from '../sessionWords';
import { TimeSheet } from './TimeSheet';
import type { EditDraft } from './useDraft';

interface WhenAndWhereProps {
  gyms: Gym[];
  draft: SessionDraft;
  edit: EditDraft;
}

/** A new session's gym, day, start and length. What is wrong with them is said at once. */
export function WhenAndWhere({
  gyms,
  draft: { gymId, times },
  edit,
}: WhenAndWhereProps): ReactNode {
  const [asking, setAsking] = useState<'gym' | keyof SessionTimes | null>(null);
  const error = useLogbookQuery(loadTimesError, times);
  const { day, start, length } = times;
  const chips = [
    { part: 'gym', name: 'Gym', value: gyms.find(({ id }) => id === gymId)?.name },
    { part: 'day', name: 'Day', value: formatDay(noonOf(day)) },
    { part: 'start', name: 'Start', value: start !== null && formatTime(instantOn(day, start)) },
    { part: 'length', name: 'Length', value: length !== null && shortLength(length) },
  ] as const;
  const close = (): void => setAsking(null);
  return (
    <View style={styles.margins}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <View style={styles.chips}>
          {chips.map(({ part, name, value }) => (
            <Chip
              key={part}
              label={value || name}
              aria-label={value ? `${name}: ${value}` : name}
              onPress={() => setAsking(part)}
            />
          ))}
        </View>
        {error ? (
          <Text variant="caption" tone="danger" role="alert">
            {error}
          </Text>
        ) : null}
      </TextScaleLimit>
      {asking === 'gym' && (
        <OptionSheet
          title="Where was it?"
          options={gyms.map(({ id, name }) => [id, name])}
          value={gymId}
          onChange={(id) => edit((draft) => ({ ...draft, gymId: id }))}
          onClose={close}
        />
      )}
      {asking !== null && asking !== 'gym' && (
        <TimeSheet
          part={asking}
          initial={times}
          onPick={(picked) => edit((draft) => ({ ...draft, times: picked }))}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm - 2 },
});
