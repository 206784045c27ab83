import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnection } from '@/shared/account/connection';
import { SignInToDelete } from '@/shared/account/SignInToDelete';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { DeleteAccountRow } from './LeavingRows';

/** The web address for deleting an account, which app stores ask for. */
export function DeleteAccountScreen(): ReactNode {
  const connection = useConnection();
  return (
    <Screen title="Delete your account">
      {connection ? (
        <>
          <Text>
            This erases {connection.account.email} from the server, with its whole logbook and its
            photos. It can’t be undone.
          </Text>
          <View>
            <ListRow
              chevron
              title="Export and backup"
              detail="Keep a copy first"
              onPress={() => router.navigate('/data')}
            />
            <ListRow
              chevron
              title="Privacy"
              detail="What is erased, and what stays"
              onPress={() => router.navigate('/privacy')}
            />
            <DeleteAccountRow connection={connection} />
          </View>
        </>
      ) : (
        <SignInToDelete />
      )}
    </Screen>
  );
}
