import { Accounts } from '@logbook/client/account/Accounts';
import type { Catalogue } from '@logbook/client/account/catalogue';
import type { Backend } from '@logbook/client/services/Backend';
import { httpBackend } from '@logbook/client/services/httpBackend';
import type * as Local from '@logbook/client/services/local/localBackend';
import { useSyncExternalStore } from 'react';
import { discardSavedFiles } from '@/platform/files';
import { homeServer } from '@/platform/network';
import { openSql } from '@/platform/openSql';
import { clock, newId, sha256 } from '@/platform/ports';
import { untouched } from '@/platform/untouched';
import { vault } from '@/platform/vault';
import { allowPlainHttp } from './allowPlainHttp';

/** In development this address stands for the local services, whose code is 000000. */
const IN_MEMORY = 'http://in-memory.localhost';

let inMemory: Backend | undefined;

function backendAt(server: string): Backend {
  if (__DEV__ && server === IN_MEMORY) {
    // Metro drops this branch from a release build, and with it the module. An import would stay.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const local = require('@logbook/client/services/local/localBackend') as typeof Local;
    return (inMemory ??= local.localBackend(newId));
  }
  return httpBackend(server);
}

export const accounts = new Accounts({
  openSql,
  vault,
  discardSavedFiles,
  backendAt,
  allowPlainHttp,
  clock,
  newId,
  sha256,
  giveWay: untouched,
  setTimer(callback, delay) {
    const timer = setTimeout(callback, delay);
    return () => clearTimeout(timer);
  },
});

export function useCatalogue(): Catalogue {
  return useSyncExternalStore(accounts.subscribe, accounts.getCatalogue);
}

/** Empty on a phone or a static site that was given no server: the climber then has to name one. */
export function suggestedServer(): string {
  const fromBuild = process.env.EXPO_PUBLIC_SERVER_URL;
  return accounts.lastServer ?? (fromBuild || (__DEV__ ? IN_MEMORY : (homeServer ?? '')));
}
