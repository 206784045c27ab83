import { useState, type ReactNode } from 'react';
import { useBackButton } from '@/platform/backButton';
import { SignInFields } from '@/shared/account/SignInFields';
import { Screen } from '@/ui/Screen';
import { WelcomeScreen } from './WelcomeScreen';

/** What shows while no logbook is open: the welcome, with the sign-in form one tap behind it. */
export function SignInScreen({ notice }: { notice: string | null }): ReactNode {
  const [signingIn, setSigningIn] = useState(false);
  const close = (): void => setSigningIn(false);
  useBackButton(signingIn ? close : null);
  if (!signingIn) return <WelcomeScreen notice={notice} onSignIn={() => setSigningIn(true)} />;
  return (
    <Screen title="Sign in" onBack={close}>
      <SignInFields />
    </Screen>
  );
}
