const QUEUE_BACKOFF = { firstDelayMs: 2000, maxDelayMs: 60_000 };

/** Doubles with each failure. The jitter keeps phones from retrying together when the Wi-Fi or the server returns. */
export function getRetryDelay(failureCount: number, { firstDelayMs, maxDelayMs } = QUEUE_BACKOFF) {
  return Math.min(firstDelayMs * 2 ** failureCount, maxDelayMs) * (0.5 + Math.random() / 2);
}
