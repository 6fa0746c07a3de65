declare const switchTimeZone: (zone: string) => void;

/** Moves the phone to an IANA time zone until the current test ends. Tests start in UTC. */
export function setTimeZone(zone: string): void {
  // Throws on a misspelt zone, which Node would otherwise treat as UTC.
  new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions();
  switchTimeZone(zone);
}
