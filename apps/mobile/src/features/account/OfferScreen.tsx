import type { Offer } from '@logbook/client/account/offers';
import type { ReactNode } from 'react';
import { useBackButton } from '@/platform/backButton';
import { accounts } from '@/shared/account/accounts';
import { moveIn } from '@/shared/account/moveIn';
import { MOVE_EFFECT, offerContents, offerGap, offerTitle } from '@/shared/account/offerWords';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function OfferScreen({ offer, email }: { offer: Offer; email: string }): ReactNode {
  const gap = offerGap(offer);
  const decline = (): void => void accounts.declineOffer(offer);
  useBackButton(decline);
  return (
    <Screen
      title="Move this logbook?"
      back={false}
      footer={
        <>
          <Button
            large
            kind="primary"
            label="Move into my account"
            onPress={() => void moveIn(offer)}
          />
          <Button large label="Not now" onPress={decline} />
        </>
      }
    >
      <Panel>
        <Text variant="heading">{offerTitle(offer)}</Text>
        <Text tone="muted">{offerContents(offer)}</Text>
        {gap !== null && <Text tone="danger">{gap}</Text>}
      </Panel>
      <Text>{MOVE_EFFECT}</Text>
      <Text tone="muted">
        You are signed in as {email}. If you don’t move the logbook now, it stays on this device,
        and Settings can move it later.
      </Text>
    </Screen>
  );
}
