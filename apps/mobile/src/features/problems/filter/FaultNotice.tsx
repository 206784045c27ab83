import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';

interface FaultNoticeProps {
  fault: string;
  action: string;
  onPress: () => void;
}

export function FaultNotice({ fault, action, onPress }: FaultNoticeProps): ReactNode {
  return (
    <Panel>
      <Text role="alert">{fault}</Text>
      <Button label={action} onPress={onPress} />
    </Panel>
  );
}
