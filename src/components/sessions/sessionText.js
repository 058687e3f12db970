import i18next from 'i18next';
import {LEVELS} from '../../../rules/vocabulary.js';
import {addDays, dateText} from '../../i18n/dates';
import {distanceText} from '../../place/distanceText';

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

export const titleOf = session => session.clubName ?? session.venue.name;

// By the venue's clock, and worked out here because a stored answer's
// `isToday` may be days old.
export function dayText({startsAt, local}, now = Date.now()) {
  const zoneOffset =
    Date.parse(`${local.date}T${local.start}Z`) - Date.parse(startsAt);
  const today = new Date(now + zoneOffset).toISOString().slice(0, 10);
  const near = {
    [today]: 'session.today',
    [addDays(today, 1)]: 'session.tomorrow',
  }[local.date];
  return near ? i18next.t(near) : dateText(local.date);
}

export const hoursText = ({start, end}) => `${start}–${end}`;

export const whenText = session =>
  `${dayText(session)} ${hoursText(session.local)}`;

export function levelText({levelMin, levelMax}) {
  if (levelMin === LEVELS[0] && levelMax === LEVELS.at(-1)) {
    return i18next.t('session.allLevels');
  }
  const [from, to] = [levelMin, levelMax].map(level =>
    i18next.t(`common.levels.${level}`),
  );
  return from === to
    ? from
    : i18next.t('session.levelRange', {from, to: to.toLowerCase()});
}

export const gameText = ({sport, format, courtCount}) =>
  joined(
    i18next.t(`common.sports.${sport}`),
    i18next.t(`common.formats.${format}`),
    i18next.t('session.courts', {count: courtCount}),
  );

// Without a club the venue is already the title.
export const whereText = ({clubName, venue, distanceKm}) =>
  joined(
    clubName ? venue.name : venue.postcode,
    typeof distanceKm === 'number' && distanceText(distanceKm),
  );

export function comingText({coming, attendeeCount}) {
  const names = coming
    .map(name => name ?? i18next.t('common.formerPlayer'))
    .join(', ');
  const count = attendeeCount - coming.length;
  return count > 0 ? i18next.t('session.andMore', {names, count}) : names;
}
