import { FORMAT_VERSION } from '@/rules/storedData';

/** Every user key carries the format, so newer data is recognised without reading a value. */

const USER_PREFIX = `user/${FORMAT_VERSION}/`;
const PART_KEY = new RegExp(`^${USER_PREFIX}part/([^/]+)/(\\d+)/[ab]$`);

export const CACHE_PREFIX = 'cache/';

/** Every record is stored twice, so one damaged key loses nothing. */
export type KeyPair = [main: string, spare: string];

export const ROOT_KEYS: KeyPair = [`${USER_PREFIX}root/a`, `${USER_PREFIX}root/b`];

export function partKeys(part: string, revision: number): KeyPair {
  const stem = `${USER_PREFIX}part/${part}/${revision}`;
  return [`${stem}/a`, `${stem}/b`];
}

export function parsePartKey(key: string): { part: string; revision: number } | null {
  const match = PART_KEY.exec(key);
  return match && { part: match[1], revision: Number(match[2]) };
}

export function isUserKey(key: string): boolean {
  return key.startsWith(USER_PREFIX);
}

export function isNewerFormatKey(key: string): boolean {
  return Number(/^user\/(\d+)\//.exec(key)?.[1]) > FORMAT_VERSION;
}

/** The checksum keeps a second damage to the same key from replacing the first. */
export function setAsideKey(key: string, checksum: string): string {
  return `set-aside/${key}/${checksum}`;
}
