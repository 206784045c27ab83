import type { z } from 'zod';

/** A value that belongs to this device and is never synced, such as the current gym. */
export interface DeviceSlot<T> {
  key: string;
  schema: z.ZodType<T>;
}
