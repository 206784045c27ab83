/** Whether the system may erase the logbook unasked. A phone never does that to an app's files. */
export function useStorageAtRisk(): boolean {
  return false;
}

export function requestPersistence(): void {}
