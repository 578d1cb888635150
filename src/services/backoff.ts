/** One second, then twice as long after each failure, up to half a minute. */
export function backoffMs(failures: number): number {
  return Math.min(1000 * 2 ** failures, 30_000);
}
