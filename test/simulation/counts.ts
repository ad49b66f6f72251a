export type Counts = Record<string, number>;

export function incrementCount(counts: Counts, name: string) {
  counts[name] = (counts[name] ?? 0) + 1;
}
