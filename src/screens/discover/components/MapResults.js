import {ScrollView, View} from 'react-native';
import Credit from '../../../components/places/Credit';
import PlaceBar from '../../../components/places/PlaceBar';
import PlacePrompt from '../../../components/places/PlacePrompt';
import WorldMap from '../../../components/places/WorldMap';
import {canShowMap} from '../../../device/map';
import {choosePin, usePlace} from '../../../place/store';
import {useDiscoverStyles} from '../styles/discover';
import Venues from './Venues';

export default function MapResults({filters}) {
  const styles = useDiscoverStyles();
  const place = usePlace();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.results}
      contentContainerStyle={styles.content}>
      <View style={styles.head}>
        <PlaceBar />
        {filters}
        {place ? <Venues place={place} /> : <PlacePrompt />}
        {!place && canShowMap && <WorldMap onPin={choosePin} />}
        <Credit place={place} />
      </View>
    </ScrollView>
  );
}
