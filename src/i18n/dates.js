import i18next from 'i18next';
import {WEEKDAYS} from '../../rules/vocabulary.js';

const MINUTE_MS = 60 * 1000;

// A "date" here is a calendar day, '2027-01-06', with no zone to convert.
const atUtcMidnight = date => new Date(`${date}T00:00:00Z`);

export const weekdayOf = date =>
  WEEKDAYS[(atUtcMidnight(date).getUTCDay() + 6) % 7];

export function addDays(date, days) {
  const moved = atUtcMidnight(date);
  moved.setUTCDate(moved.getUTCDate() + days);
  return moved.toISOString().slice(0, 10);
}

export function deviceToday() {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * MINUTE_MS)
    .toISOString()
    .slice(0, 10);
}

// "Wed 6 Jan", with the year when it is not this one.
export function dateText(date) {
  const [year, month, day] = date.split('-');
  const text = `${i18next.t(`common.weekdaysShort.${weekdayOf(date)}`)} ${Number(day)} ${i18next.t(`common.monthsShort.${Number(month)}`)}`;
  return deviceToday().startsWith(year) ? text : `${text} ${year}`;
}

// "5 min ago".
export function ageText(ageMs) {
  const minutes = Math.floor(ageMs / MINUTE_MS);
  if (minutes < 60) {
    return minutes < 1
      ? i18next.t('common.age.moment')
      : i18next.t('common.age.minutes', {count: minutes});
  }
  const hours = Math.floor(minutes / 60);
  return hours < 48
    ? i18next.t('common.age.hours', {count: hours})
    : i18next.t('common.age.days', {count: Math.floor(hours / 24)});
}
