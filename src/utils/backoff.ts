const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential delay with jitter. `failureCount` starts at 1. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    BASE_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return (ceilingMs * (1 + Math.random())) / 2;
}
