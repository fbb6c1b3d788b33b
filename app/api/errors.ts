import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string()).optional(),
  details: z.unknown(),
});

/** The code of an ApiError for which no response from the Tapshift server arrived. */
export const NETWORK_ERROR_CODE = 'network';

export class ApiError extends Error {
  readonly code: string;
  /** A message for each invalid request field. */
  readonly fields: Record<string, string>;
  readonly details: unknown;

  /** `status` is 0 when there was no response. */
  constructor(
    readonly status: number,
    body: z.infer<typeof errorBodySchema>,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.details = body.details;
  }

  /** True if the server rejected the request itself, so sending it again gives the same result. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

export function createNetworkError(message: string) {
  return new ApiError(0, { code: NETWORK_ERROR_CODE, message });
}

/** A response without the server's error body comes from a proxy or captive portal, and counts as a network error. */
export function toApiError(error: unknown) {
  const response = isAxiosError(error) ? error.response : undefined;
  const body = errorBodySchema.safeParse(response?.data);
  return response && body.success
    ? new ApiError(response.status, body.data)
    : createNetworkError(String(error));
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isRefusal;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
