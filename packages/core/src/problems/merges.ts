/**
 * Follows `mergedInto` links to the problem that stands for each duplicate.
 * Opposite merges on two devices make a cycle, which its lowest id wins.
 * The result has an entry for each duplicate and none for a problem that stands for itself.
 */
export function resolveMerges(links: ReadonlyMap<string, string>): Map<string, string> {
  const survivors = new Map<string, string>();
  for (const start of links.keys()) {
    const path = new Set<string>();
    let current = start;
    let next = links.get(current);
    while (next !== undefined && !path.has(current) && !survivors.has(current)) {
      path.add(current);
      current = next;
      next = links.get(current);
    }
    const walked = Array.from(path);
    const cycle = path.has(current) ? walked.slice(walked.indexOf(current)) : [];
    const survivor = cycle.sort()[0] ?? survivors.get(current) ?? current;
    for (const id of walked) survivors.set(id, survivor);
  }
  return new Map(Array.from(survivors).filter(([id, survivor]) => id !== survivor));
}
