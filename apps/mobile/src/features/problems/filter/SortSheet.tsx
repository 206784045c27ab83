import { sortNames } from '@logbook/core/views/conditions';
import { sortFields, type Sort } from '@logbook/core/views/definition';
import type { ReactNode } from 'react';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';

interface SortSheetProps {
  sort: Sort;
  onPick: (sort: Sort) => void;
  onClose: () => void;
}

/** Every order in words, so that a field and its direction take one tap together. */
export function SortSheet({ sort, onPick, onClose }: SortSheetProps): ReactNode {
  return (
    <Sheet title="Sort by" onClose={onClose}>
      {sortFields.map((field) => (
        <Field key={field} label={sortNames[field].name}>
          <ChipGrid>
            {(['asc', 'desc'] as const).map((dir) => (
              <Chip
                key={dir}
                label={sortNames[field][dir]}
                selected={sort.field === field && sort.dir === dir}
                onPress={() => {
                  onPick({ field, dir });
                  onClose();
                }}
              />
            ))}
          </ChipGrid>
        </Field>
      ))}
    </Sheet>
  );
}
