import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType, ZodTypeDef } from 'zod';

/**
 * Returns the JSON value under `key`, or undefined if there is none. It throws if the value does not
 * match `schema`, and leaves it in place. Every stored schema has a literal `version` field.
 */
export async function readStoredValue<Value>(key: string, schema: ZodType<Value, ZodTypeDef, unknown>) {
  const json = await AsyncStorage.getItem(key);
  return json === null ? undefined : schema.parse(JSON.parse(json));
}

export function writeStoredValue(key: string, value: { version: number }) {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
