export async function measureMilliseconds(operation: () => Promise<unknown>): Promise<number> {
  const startedAt = performance.now();
  await operation();
  return Math.round(performance.now() - startedAt);
}
