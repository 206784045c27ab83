import type { ReactNode } from 'react';
import { TabsLayout } from '@/features/shell/TabsLayout';
import Gyms from '../gyms';

export default function Layout(): ReactNode {
  return <TabsLayout withoutGym={<Gyms />} />;
}
