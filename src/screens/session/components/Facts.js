import {useTranslation} from 'react-i18next';
import Note from '../../../components/Note';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import {
  gameText,
  levelText,
  rulesText,
  zoneText,
} from '../../../components/sessions/sessionText';

export default function Facts({session}) {
  const {t} = useTranslation();
  const {venue, local, pickMode} = session;
  const zone = zoneText(venue);
  const timeNotes = [
    session.repeat && t(`session.every.${local.weekday}`),
    local.endsNextDay && t('session.endsNextDay'),
  ].filter(Boolean);
  return (
    <Panel>
      {timeNotes.length > 0 && (
        <Row icon="clock-outline" title={timeNotes[0]} detail={timeNotes[1]} />
      )}
      <Row
        icon="signal"
        title={levelText(session)}
        detail={gameText(session)}
      />
      <Row
        icon="swap-vertical"
        title={rulesText(session)}
        detail={t(`common.pickModeHints.${pickMode}`)}
      />
      {zone && <Note variant="bodySmall">{zone}</Note>}
    </Panel>
  );
}
