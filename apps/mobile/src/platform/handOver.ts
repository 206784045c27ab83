/** A phone app isn't unloaded as a page is, so it has nothing to hand to its next start. */
export const handOver: (unfinished: () => unknown[]) => unknown[] = () => [];
