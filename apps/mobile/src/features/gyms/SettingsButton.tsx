import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/IconButton';

export function SettingsButton(): ReactNode {
  return (
    <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
  );
}
