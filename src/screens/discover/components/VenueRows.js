import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Action from '../../../components/Action';
import Note from '../../../components/Note';
import Panel from '../../../components/Panel';
import NumberPeg from '../../../components/places/NumberPeg';
import Row from '../../../components/Row';
import {joined} from '../../../components/sessions/sessionText';
import {directionText} from '../../../place/distanceText';

const AT_A_TIME = 20;

export default function VenueRows({place, venues, more, onVenue}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <Panel>
      {venues.slice(0, shown).map(({sessionCount: count}, index) => (
        <Row
          key={venues[index].id}
          start={<NumberPeg number={index + 1} />}
          title={venues[index].name}
          detail={joined(
            directionText(place, venues[index]),
            t('discover.sessions', {count, shown: count}),
          )}
          onPress={() => onVenue(venues[index])}
        />
      ))}
      {shown < venues.length && (
        <Action
          kind="text"
          label={t('common.showMore')}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
      {more && <Note>{t('discover.nearestOnly', {count: venues.length})}</Note>}
    </Panel>
  );
}
