/** A closed page runs nothing. */
export function scheduleDailyRefresh(): void {}
