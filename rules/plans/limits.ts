export const MAX_PLANS = 20;
export const MAX_ITEMS = 30;
export const MAX_NAME_LENGTH = 40;
export const MIN_HOLD_SEC = 10;
export const MAX_HOLD_SEC = 600;

export const TOO_MANY_PLANS = `You can have at most ${MAX_PLANS} plans. Delete one to make room.`;
