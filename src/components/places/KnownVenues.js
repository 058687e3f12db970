import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {distanceText} from '../../place/distanceText';
import Action from '../Action';
import Row from '../Row';
import NumberPeg from './NumberPeg';

const FIRST_SHOWN = 5;

export default function KnownVenues({venues, onChoose}) {
  const {t} = useTranslation();
  const [all, setAll] = useState(false);
  return (
    <View>
      {(all ? venues : venues.slice(0, FIRST_SHOWN)).map((venue, index) => (
        <Row
          key={venue.id}
          start={<NumberPeg number={index + 1} />}
          title={venue.name}
          detail={[venue.postcode, distanceText(venue.distanceKm)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onChoose(venue)}
        />
      ))}
      {!all && venues.length > FIRST_SHOWN && (
        <Action
          kind="text"
          label={t('common.showMore')}
          onPress={() => setAll(true)}
        />
      )}
    </View>
  );
}
