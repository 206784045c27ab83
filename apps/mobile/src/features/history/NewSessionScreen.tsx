import { loadGymList } from '@logbook/client/gyms/gymList';
import { addPastSession } from '@logbook/client/history/editSessions';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AttemptForm } from '@/shared/attempts/AttemptForm';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { StartFields } from './StartFields';

function yesterdayEvening(): number {
  return set(subDays(Date.now(), 1), {
    hours: 18,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}

/** Enters a forgotten session. It is stored with its first attempt, and then opens for more. */
export function NewSessionScreen(): ReactNode {
  const list = useLogbookQuery(loadGymList);
  const [pickedGymId, setPickedGymId] = useState<string | null>(null);
  const [at, setAt] = useState(yesterdayEvening);
  const [adding, setAdding] = useState(false);
  const gymId = pickedGymId ?? list?.currentGymId ?? list?.gyms[0]?.id;
  return (
    <Screen
      title="Forgotten session"
      footer={
        <Button
          large
          kind="primary"
          label="Add first attempt"
          disabled={!gymId}
          onPress={() => setAdding(true)}
        />
      }
    >
      <Field label="Gym" hint={list && !gymId ? 'Add a gym on Climb first' : undefined}>
        <ChipGrid>
          {list?.gyms.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === gymId}
              onPress={() => setPickedGymId(id)}
            />
          ))}
        </ChipGrid>
      </Field>
      <StartFields value={at} onChange={setAt} />
      <Text tone="muted">
        The session is saved with its first attempt. You can add the rest after that.
      </Text>
      {adding && gymId && (
        <AttemptForm
          title="First attempt"
          gymId={gymId}
          span={{ startedAt: at, endedAt: at }}
          climbed={[]}
          initial={{ choice: null, outcome: 'send', quality: null, at }}
          save={async (write, input) => {
            const { sessionId } = await write(addPastSession, gymId, input);
            router.replace(`/session/${sessionId}`);
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
