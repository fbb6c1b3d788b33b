import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives equal `values` the same clientId, so a retry is idempotent. Edited values
 * get a new one: the server would otherwise answer with the earlier record and ignore the edit.
 */
export function useClientId() {
  const lastAttempt = useRef<{ valuesJson: string; clientId: string }>(undefined);
  return (values: unknown) => {
    const valuesJson = JSON.stringify(values);
    if (lastAttempt.current?.valuesJson !== valuesJson) {
      lastAttempt.current = { valuesJson, clientId: randomUUID() };
    }
    return lastAttempt.current.clientId;
  };
}
