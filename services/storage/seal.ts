const CHECKSUM_LENGTH = 8;

/** 32-bit FNV-1a over UTF-16 units. It detects damage, not tampering. */
export function checksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

export function seal(json: string): string {
  return `${checksum(json)}:${json}`;
}

/** The JSON inside a sealed value. Throws unless it is exactly what was sealed. */
export function unseal(text: string): string {
  const json = text.slice(CHECKSUM_LENGTH + 1);
  if (!text.startsWith(`${checksum(json)}:`)) throw new Error('The checksum does not match');
  return json;
}
