import type { Gym } from '@logbook/core/entities/entities';
import type { ReactNode } from 'react';
import { OptionSheet } from '@/ui/OptionSheet';

export const ALL_GYMS = { id: null, name: 'All gyms' };

interface GymScopeSheetProps {
  title: string;
  gyms: Pick<Gym, 'id' | 'name'>[];
  value: string | null;
  onChange: (gymId: string | null) => void;
  onClose: () => void;
}

/** Narrows a tab to one gym, and leaves the current gym as it is. */
export function GymScopeSheet({ gyms, ...props }: GymScopeSheetProps): ReactNode {
  return <OptionSheet {...props} options={[ALL_GYMS, ...gyms].map(({ id, name }) => [id, name])} />;
}
