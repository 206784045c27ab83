import type { ReactNode } from 'react';
import { Text } from '@/ui/Text';
import { SignInFields } from './SignInFields';

/** The first step at the address for deleting an account. */
export function SignInToDelete(): ReactNode {
  return (
    <>
      <Text>
        To delete your Bouldering Logbook account with its whole logbook, first sign in to show that
        it is yours. Then choose “Delete account”, here or in Settings.
      </Text>
      <SignInFields />
    </>
  );
}
