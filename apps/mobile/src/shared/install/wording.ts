import type { LastBackup } from '@logbook/client/backup/lastBackup';
import { inIosBrowser } from '@/platform/install';
import { formatDay } from '@/ui/dates';

export const STORAGE_RISK = inIosBrowser
  ? 'This browser may erase your logbook after a week unused.'
  : 'This browser may erase your logbook if it runs short of space.';

export const WHY_INSTALL = 'Open your logbook from an icon of its own.';

export const ADD_TO_HOME_SCREEN = 'Tap Share in the browser’s menu, then “Add to Home Screen”.';

export function describeLastBackup({ at }: LastBackup): string {
  return at === null ? 'No backup yet.' : `Last backup: ${formatDay(at)}.`;
}
