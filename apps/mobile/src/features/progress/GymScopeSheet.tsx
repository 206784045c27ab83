import type { Gym } from '@logbook/core/entities/entities';
import type { ReactNode } from 'react';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Sheet } from '@/ui/Sheet';

export const ALL_GYMS = { id: null, name: 'All gyms' };

interface GymScopeSheetProps {
  gyms: Gym[];
  gymId: string | null;
  onChange: (gymId: string | null) => void;
  onClose: () => void;
}

export function GymScopeSheet({ gyms, gymId, onChange, onClose }: GymScopeSheetProps): ReactNode {
  return (
    <Sheet title="Show progress at" onClose={onClose}>
      <ChipGrid>
        {[ALL_GYMS, ...gyms].map(({ id, name }) => (
          <Chip
            key={id ?? 'all'}
            label={name}
            selected={id === gymId}
            onPress={() => {
              onClose();
              onChange(id);
            }}
          />
        ))}
      </ChipGrid>
    </Sheet>
  );
}
