import type { ReactNode } from 'react';
import { Text } from '@/ui/Text';

export function FormFailure({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <Text variant="label" tone="danger" role="alert">
      {message}
    </Text>
  );
}
