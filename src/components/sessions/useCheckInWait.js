import {useTranslation} from 'react-i18next';
import {checkInOpensAt} from '../../../rules/index.js';
import useNow from '../useNow';
import {onVenueClock} from './sessionText';

// When check-in opens, in words, or null once it has.
export default function useCheckInWait(session) {
  const {t} = useTranslation();
  const opensAt = checkInOpensAt({startsAt: session.startsAt});
  if (useNow(5000) >= opensAt || session.status === 'live') {
    return null;
  }
  return t('session.checkInOpens', {
    time: onVenueClock(session, opensAt).slice(11, 16),
  });
}
