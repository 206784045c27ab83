import type { AuthService } from '@logbook/core/protocol/auth';
import type { PhotoService } from '@logbook/core/protocol/photos';
import type { SyncService } from '@logbook/core/protocol/sync';

/** The services of one server. A token decides whose rows and photos they reach. */
export interface Backend {
  auth: AuthService;
  sync(token: string): SyncService;
  photos(token: string): PhotoService;
}
