import type { ReactNode } from 'react';
import { TabsLayout } from '@/features/shell/TabsLayout';
import { deferred } from '@/ui/deferred';

const Gyms = deferred(async () => (await import('../gyms')).default);

export default function Layout(): ReactNode {
  return <TabsLayout withoutGym={<Gyms />} />;
}
