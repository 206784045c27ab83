import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useColors } from './theme';

interface OptionSheetProps<Value> {
  title: string;
  options: (readonly [value: Value, label: string])[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Shown above the options. */
  children?: ReactNode;
}

/** A sheet of options, which closes as one is picked. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View>
        {options.map(([option, label]) => (
          <ListRow
            key={String(option)}
            title={label}
            selected={option === value}
            trailing={option === value && <Check aria-hidden size={20} color={colors.ink} />}
            onPress={() => {
              onClose();
              onChange(option);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
