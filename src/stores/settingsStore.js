import * as v from 'valibot';
import {
  CHECK_INTERVALS_MIN,
  MAX_REMINDER_LEAD_MIN,
} from '../constants/settingLimits';
import {
  createPersistedStore,
  defaultToEmptyList,
  defaultToNull,
  timestampSchema,
} from './persistedStore';

function createIntegerSchema(maximum) {
  return v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(maximum));
}

const timeOfDaySchema = v.pipe(v.string(), v.isoTime());
// Day 0 is Sunday.
const weekdaySchema = createIntegerSchema(6);

export function createSettingsStore(keyValueStorage) {
  return createPersistedStore(keyValueStorage, 'settings', {
    intervalMin: v.fallback(v.picklist(CHECK_INTERVALS_MIN), 15),
    mailNotify: v.fallback(v.boolean(), true),
    showPreview: v.fallback(v.boolean(), true),
    remindersOn: v.fallback(v.boolean(), true),
    reminderLeadMin: v.fallback(createIntegerSchema(MAX_REMINDER_LEAD_MIN), 15),
    calendarCopy: v.fallback(v.boolean(), false),
    targetCalendarId: defaultToNull(v.string()),
    ledBlink: v.fallback(v.boolean(), true),
    offTimeOn: v.fallback(v.boolean(), false),
    offStart: v.fallback(timeOfDaySchema, '18:00'),
    offEnd: v.fallback(timeOfDaySchema, '07:00'),
    offDays: v.fallback(v.array(weekdaySchema), [0, 1, 2, 3, 4, 5, 6]),
    wholeDaysOff: defaultToEmptyList(weekdaySchema),
    pausedUntil: defaultToNull(timestampSchema),
    appearance: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
    hasSeenPermissionIntro: v.fallback(v.boolean(), false),
  });
}
