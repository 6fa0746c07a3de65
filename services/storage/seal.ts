import { checksum, CHECKSUM_LENGTH } from '@/utils/checksum';

export function seal(json: string): string {
  return `${checksum(json)}:${json}`;
}

/** The JSON inside a sealed value. Throws unless it is exactly what was sealed. */
export function unseal(text: string): string {
  const json = text.slice(CHECKSUM_LENGTH + 1);
  if (!text.startsWith(`${checksum(json)}:`)) throw new Error('The checksum does not match');
  return json;
}
