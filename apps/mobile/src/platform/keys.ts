/** What to do for each key, by its `KeyboardEvent.key`. Null listens for none. */
export type KeyActions = Record<string, () => void> | null;

/** A phone has no keys to listen for. */
export const useKeys: (actions: KeyActions) => void = () => undefined;
