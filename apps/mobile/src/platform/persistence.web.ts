import { create } from 'zustand';
import { inIosBrowser } from './install';

export const useStorageAtRisk = create<boolean>(() => inIosBrowser);

async function ask(question: 'persisted' | 'persist'): Promise<void> {
  const persistent = await navigator.storage?.[question]().catch(() => false);
  useStorageAtRisk.setState(inIosBrowser || !persistent);
}

void ask('persisted');

/** Firefox asks the climber. Other browsers decide, and favour an app that is installed. */
export function requestPersistence(): void {
  void ask('persist');
}

addEventListener('appinstalled', requestPersistence);
