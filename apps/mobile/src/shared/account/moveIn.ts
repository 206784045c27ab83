import type { Offer } from '@logbook/client/account/offers';
import Check from 'lucide-react-native/icons/check';
import { toast } from '@/ui/toast';
import { accounts } from './accounts';

/** Accepts an offer, and says so. A failure comes with a notice of its own. */
export async function moveIn(offer: Offer): Promise<void> {
  await accounts.acceptOffer(offer);
  const state = accounts.getState();
  if (state.phase === 'open' && state.notice === null) {
    toast({ message: 'Moved into your account', icon: Check });
  }
}
