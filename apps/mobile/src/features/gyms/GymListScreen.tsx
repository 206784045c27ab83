import type { SystemLayout } from '@logbook/client/grading/systems';
import { loadGymList } from '@logbook/client/gyms/gymList';
import type { Gym } from '@logbook/core/entities/entities';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentGym } from '@/shared/gyms/currentGym';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { space } from '@/ui/theme';
import { BringLogbook } from './BringLogbook';
import { GymForm } from './GymForm';
import { GymRow } from './GymRow';
import { SettingsButton } from './SettingsButton';
import { SystemStripes } from './SystemStripes';

function GradingSystems({ systems }: { systems: SystemLayout[] }): ReactNode {
  return (
    <Section title="Grading systems">
      {systems.map(({ system, levels, gyms }) => (
        <ListRow
          key={system.id}
          chevron
          title={system.name}
          detail={dotted(
            plural(levels.length, 'level'),
            gyms.length > 0 ? plural(gyms.length, 'gym') : 'Not in use',
          )}
          leading={<SystemStripes levels={levels} />}
          onPress={() => router.navigate(`/grading/${system.id}`)}
        />
      ))}
      <Button
        icon={Plus}
        label="New grading system"
        onPress={() => router.navigate('/grading/new')}
        style={styles.add}
      />
    </Section>
  );
}

export function GymListScreen(): ReactNode {
  const list = useLogbookQuery(loadGymList);
  const hasGym = useCurrentGym() !== null;
  if (!list) return hasGym ? <LoadingScreen title="Gyms" /> : <Loading />;
  const { gyms, systems, currentGymId } = list;
  if (gyms.length === 0) return <GymForm first layout={null} onTheWall={[]} systems={systems} />;
  const inUse = gyms.filter(({ archived }) => !archived);
  const archived = gyms.filter(({ archived }) => archived);
  const row = (gym: Gym): ReactNode => (
    <GymRow
      key={gym.id}
      gym={gym}
      grading={systems.find(({ system }) => system.id === gym.systemId)}
      current={gym.id === currentGymId}
    />
  );
  return (
    <Screen
      title="Gyms"
      back={currentGymId !== null}
      actions={<SettingsButton />}
      footer={
        <>
          <Button
            large
            kind="primary"
            label="Add gym"
            onPress={() => router.navigate('/gym/new')}
          />
          {inUse.length === 0 && <BringLogbook />}
        </>
      }
    >
      {inUse.length === 0 && (
        <EmptyState
          title="No gym to climb in"
          detail="Unarchive an archived gym, or add another."
        />
      )}
      {inUse.length > 0 && <View>{inUse.map(row)}</View>}
      {archived.length > 0 && <Section title="Archived">{archived.map(row)}</Section>}
      {systems.length > 0 && <GradingSystems systems={systems} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start', marginTop: space.md } });
