import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { useColors } from '@/ui/theme';

interface GymSheetProps<Id> {
  title: string;
  choices: { id: Id; name: string }[];
  chosenId: Id;
  onPick: (id: Id) => void;
  onClose: () => void;
}

/** A choice of gym that leaves the current gym as it is. It closes as one is picked. */
export function GymSheet<Id extends string | null>({
  title,
  choices,
  chosenId,
  onPick,
  onClose,
}: GymSheetProps<Id>): ReactNode {
  const { ink } = useColors();
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {choices.map(({ id, name }) => (
          <ListRow
            key={id ?? ''}
            title={name}
            selected={id === chosenId}
            trailing={id === chosenId && <Check aria-hidden size={20} color={ink} />}
            onPress={() => {
              onClose();
              onPick(id);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
