export const MINUTE_STEP = 5;
export const MAX_SESSION_HOURS = 24;
export const MAX_CAPACITY = 500;
export const MAX_RADIUS_KM = 50;
export const DAYS_AHEAD = 28;
