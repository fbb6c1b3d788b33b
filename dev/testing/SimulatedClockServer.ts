import type { AxiosRequestConfig } from 'axios';

import { ApiError } from '../../app/api/errors';
import type { Schemas } from '../../app/api/types';

interface EventBody {
  clientId: string;
  entryClientId?: string;
}

/** The server's guarantees that the clock queue relies on: authentication, idempotence and final refusals. */
export class SimulatedClockServer {
  /** The stored events in the order of their first arrival. */
  readonly storedEvents: { clientId: string; userId: string }[] = [];
  /** The events that break a rule, such as the geofence. */
  readonly invalidClientIds = new Set<string>();
  private readonly openClientIds = new Map<string, string | undefined>();
  private tokenGeneration = 0;

  issueTokens(userId: string): Schemas['Tokens'] {
    return { userId, accessToken: `${userId}:${this.tokenGeneration}`, refreshToken: userId };
  }

  expireAccessTokens() {
    this.tokenGeneration++;
  }

  getOpenClientId(userId: string) {
    return this.openClientIds.get(userId);
  }

  /** Returns the response body, or throws an ApiError. */
  handleRequest({ url, data }: AxiosRequestConfig, accessToken = '') {
    if (url === '/auth/refresh') return this.issueTokens(data.refreshToken);
    const [userId = '', generation] = accessToken.split(':');
    if (Number(generation) !== this.tokenGeneration)
      throw new ApiError(401, { code: 'unauthenticated', message: '' });
    return this.storeEvent(userId, url, data);
  }

  private storeEvent(userId: string, url: string | undefined, { clientId, entryClientId }: EventBody) {
    const isStored = (id?: string) =>
      this.storedEvents.some((event) => event.userId === userId && event.clientId === id);
    if (isStored(clientId)) return {};
    const isClockOut = url === '/time-entries/clock-out';
    if (this.invalidClientIds.has(clientId) || (isClockOut && !isStored(entryClientId))) {
      throw new ApiError(422, { code: 'refused', message: 'Refused' });
    }
    this.storedEvents.push({ clientId, userId });
    this.openClientIds.set(userId, isClockOut ? undefined : clientId);
    return {};
  }
}
