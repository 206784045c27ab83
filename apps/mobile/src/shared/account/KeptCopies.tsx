import type { Entry } from '@logbook/client/account/catalogue';
import { isSameAccount, type Account } from '@logbook/client/account/identity';
import { keptCopies, type KeptCopy } from '@logbook/client/account/keptCopies';
import { serverName } from '@logbook/client/account/serverAddress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { reportFailure } from '../logbook/useCommand';
import { accounts, useCatalogue } from './accounts';

export async function askToDiscard(entry: Entry): Promise<void> {
  const agreed = await confirm({
    title: 'Discard this logbook?',
    message: entry.owner
      ? `This erases the copy of ${entry.owner.email} from this device. Whatever hadn’t reached its server is lost for good.`
      : 'It is on this device only, so it will be lost for good.',
    action: 'Discard',
    danger: true,
  });
  if (agreed) await accounts.discard(entry).catch(reportFailure);
}

function KeptCopyRow({ copy }: { copy: KeptCopy }): ReactNode {
  const large = useLargeText();
  const discard = <Button label="Discard" onPress={() => void askToDiscard(copy)} />;
  return (
    <View style={styles.row}>
      <ListRow
        title={copy.owner.email}
        detail={serverName(copy.owner.server)}
        action={!large && discard}
      />
      {large && discard}
    </View>
  );
}

/** The logbooks kept at sign-outs, but for those that the open `account` is offered. */
export function KeptCopies({ account }: { account?: Account }): ReactNode {
  const copies = keptCopies(useCatalogue()).filter(
    ({ movableTo }) => !account || !isSameAccount(movableTo, account),
  );
  if (copies.length === 0) return null;
  return (
    <Section title="Waiting for a sign-in on this device">
      {copies.map((copy) => (
        <KeptCopyRow key={copy.file} copy={copy} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm } });
