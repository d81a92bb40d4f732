export const CHECK_INTERVALS_MIN = [5, 10, 15, 30, 60];
export const MAX_REMINDER_LEAD_MIN = 120;
export const CALENDAR_RANGE_DAYS = 7;
