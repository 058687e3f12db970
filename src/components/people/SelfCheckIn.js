import {AccessibilityInfo} from 'react-native';
import {useTranslation} from 'react-i18next';
import {lacksHttps} from '../../device/secureContext';
import offerNotifications from '../../notifications/offerNotifications';
import Action from '../Action';
import Keypad from '../keypad/Keypad';
import Note from '../Note';
import Sheet from '../Sheet';
import useOwnCheckIn from './useOwnCheckIn';

// `onOffline(payload)` may queue a check-in that could not reach the server.
export default function SelfCheckIn({
  sessionId,
  onClose,
  onCheckedIn,
  onOffline,
}) {
  const {t} = useTranslation();

  function onDone() {
    // A toast would cover the card that shows their place in the queue.
    AccessibilityInfo.announceForAccessibility(t('desk.checkIn.youAreIn'));
    onCheckedIn?.();
    onClose();
    offerNotifications();
  }
  const {busy, failure, lockedFor, byCode, byPosition} = useOwnCheckIn(
    sessionId,
    {onDone, onOffline},
  );

  return (
    <Sheet title={t('desk.checkIn.title')} onClose={onClose}>
      {!lacksHttps && (
        <Action
          icon="map-marker-check"
          label={t('desk.checkIn.atVenue')}
          busy={busy === 'position'}
          onPress={byPosition}
        />
      )}
      {failure?.by === 'position' && <Note error>{failure.text}</Note>}
      <Keypad
        prompt={t(
          busy === 'code' ? 'desk.checkIn.checking' : 'desk.checkIn.codePrompt',
        )}
        problem={failure?.by === 'code' && failure.text}
        lockedFor={lockedFor}
        busy={busy === 'code'}
        onCode={byCode}
      />
    </Sheet>
  );
}
