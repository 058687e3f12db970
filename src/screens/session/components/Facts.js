import {useTranslation} from 'react-i18next';
import Note from '../../../components/Note';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import {
  gameText,
  levelText,
  rulesText,
  timeNotes,
  zoneText,
} from '../../../components/sessions/sessionText';

export default function Facts({session}) {
  const {t} = useTranslation();
  const {venue, local, pickMode} = session;
  const zone = zoneText(venue);
  const [title, detail] = timeNotes({...local, repeat: session.repeat});
  return (
    <Panel>
      {title && <Row icon="clock-outline" title={title} detail={detail} />}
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
