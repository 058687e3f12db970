import i18next from 'i18next';
import {twoDigits} from '../../i18n/dates';

// "7:05", in minutes and seconds.
export function clockText(ms) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

export function waitText(minutes) {
  if (minutes === null) {
    return i18next.t('board.me.noGameComing');
  }
  return minutes < 1
    ? i18next.t('board.me.anyMoment')
    : i18next.t('board.me.onIn', {count: minutes});
}
