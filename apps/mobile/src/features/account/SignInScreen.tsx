import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useBackButton } from '@/platform/backButton';
import { accounts } from '@/shared/account/accounts';
import { SignInFields } from '@/shared/account/SignInFields';
import { SignInToDelete } from '@/shared/account/SignInToDelete';
import { Screen } from '@/ui/Screen';
import { PrivacyScreen } from './PrivacyScreen';
import { WelcomeScreen } from './WelcomeScreen';

type Page = 'welcome' | 'signIn' | 'privacy' | 'delete';

/** Routes need an open logbook, but these two addresses must work without one. */
function firstPage(path: string, notice: string | null): Page {
  if (notice !== null) return 'welcome';
  if (path === '/privacy') return 'privacy';
  if (path === '/delete-account') return 'delete';
  return accounts.awaitedCode ? 'signIn' : 'welcome';
}

/** What shows while no logbook is open: the welcome, with the sign-in form one tap behind it. */
export function SignInScreen({ notice }: { notice: string | null }): ReactNode {
  const [page, setPage] = useState(firstPage(usePathname(), notice));
  const back = (): void => {
    void accounts.setAwaitedCode(null);
    setPage('welcome');
  };
  useBackButton(page === 'welcome' ? null : back);
  switch (page) {
    case 'welcome':
      return (
        <WelcomeScreen
          notice={notice}
          onSignIn={() => setPage('signIn')}
          onPrivacy={() => setPage('privacy')}
        />
      );
    case 'privacy':
      return <PrivacyScreen onBack={back} />;
    case 'signIn':
      return (
        <Screen title="Sign in" onBack={back}>
          <SignInFields />
        </Screen>
      );
    case 'delete':
      return (
        <Screen title="Delete your account" onBack={back}>
          <SignInToDelete />
        </Screen>
      );
  }
}
