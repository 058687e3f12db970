import '../../i18n';
import {badgesOf} from './badgesOf';

const SESSION = {
  startsAt: '2027-03-02T19:00:00.000Z',
  status: 'upcoming',
  myRole: 'player',
  placesLeft: 3,
};

test('a stored answer says "Upcoming" by today’s date, not by the day it was fetched', () => {
  const local = {date: '2027-03-02', start: '19:00', isToday: false};
  const labelsAt = now => {
    jest.useFakeTimers({now: Date.parse(now)});
    return badgesOf({...SESSION, local}).map(badge => badge.label);
  };
  expect(labelsAt('2027-03-01T23:00Z')).toEqual(['3 places left']);
  expect(labelsAt('2027-03-02T08:00Z')).toEqual(['Upcoming', '3 places left']);
});
