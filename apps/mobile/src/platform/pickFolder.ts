import { Directory } from 'expo-file-system';

/** How Android and iOS report that their picker was closed. */
const CLOSED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Gives null if the climber closes the picker. It is itself null where there is no picker. */
export const pickFolder: (() => Promise<Directory | null>) | null = () =>
  Directory.pickDirectoryAsync().catch((error: Error & { code?: string }) => {
    if (CLOSED.includes(error.code ?? '')) return null;
    throw error;
  });
