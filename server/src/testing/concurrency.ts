export function runInParallel<Result>(
  count: number,
  run: (index: number) => PromiseLike<Result>
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

/** Returns the number of responses for each status: `{ 200: 1, 402: 49 }`. */
export function countStatuses(responses: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
