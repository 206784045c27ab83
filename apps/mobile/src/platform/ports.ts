import { idSource } from '@logbook/client/store/ids';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

export const clock = (): number => Date.now();

export const newId = idSource(clock, () => getRandomValues(new Uint8Array(16)));

export const sha256 = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
