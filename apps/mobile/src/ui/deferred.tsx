import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/** Loads the code of every deferred component that is known so far. */
export async function loadDeferred(): Promise<void> {
  await Promise.all(loaders.map((load) => load()));
}

/**
 * A component whose code a launch doesn't load. React's `lazy` would hold it back for 300 ms, and
 * could never try again after a failure.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): (props: Props) => ReactNode {
  loaders.push(load);
  return function Deferred(props) {
    const [{ Loaded, error }, setResult] = useState<{
      Loaded?: ComponentType<Props>;
      error?: Error;
    }>({});
    useEffect(() => {
      load().then(
        (component) => setResult({ Loaded: component }),
        (reason: Error) => setResult({ error: reason }),
      );
    }, []);
    if (error) throw error;
    return Loaded && <Loaded {...props} />;
  };
}
