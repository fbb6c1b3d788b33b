const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The jitter keeps the phones of one venue from retrying together when its Wi-Fi returns. */
export function getRetryDelay(failureCount: number) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}
