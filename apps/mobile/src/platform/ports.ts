import { idSource } from '@logbook/client/store/ids';
import { getRandomValues } from 'expo-crypto';

export const clock = (): number => Date.now();

export const newId = idSource(clock, () => getRandomValues(new Uint8Array(16)));
