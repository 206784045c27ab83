import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const contact = process.env.EXPO_PUBLIC_PRIVACY_CONTACT;

const STATEMENT = {
  'On your device':
    'Your logbook and its photos are stored on your device. Without an account, the app sends nothing anywhere. Your phone’s own backup may include the logbook, as it does other apps’ data.',
  'The camera and photos':
    'The app opens the camera or your library only when you ask, and sees only the picture that you take or choose. It keeps a smaller copy, without the location or any other detail of the file.',
  'With an account':
    'The server that you sign in to stores your e-mail address, your logbook and its photos, only to sync them between your devices. Your password and sign-ins are stored as hashes. Sign-in codes pass through the server’s mail provider, and your network address is used to limit abuse.',
  'Who can see it':
    'No other climber can. The logbook isn’t end-to-end encrypted, so whoever runs the server could read it. You can choose another server in Settings, or run your own.',
  'Taking it with you':
    'In Settings you can export your logbook, or back up all of it, at any time.',
  'Deleting it':
    'Your data is kept until you delete it. Deleting your account, in Settings, erases your e-mail address, logbook and photos from the server and from your signed-in devices. The server keeps only the account’s random id and the time. Traces stay in its database files and backups until those are overwritten.',
  Questions: contact ? `Write to ${contact}.` : 'Ask whoever runs your server.',
};

export function PrivacyScreen({ onBack = goBack }: { onBack?: () => void }): ReactNode {
  return (
    <Screen title="Privacy" onBack={onBack}>
      <Text variant="heading">
        Bouldering Logbook has no advertising, analytics or tracking. It doesn’t sell or share your
        data.
      </Text>
      {Object.entries(STATEMENT).map(([title, words]) => (
        <Section key={title} title={title}>
          <Text selectable>{words}</Text>
        </Section>
      ))}
      <Button label="Done" onPress={onBack} />
    </Screen>
  );
}
