import {ScrollView} from 'react-native';
import SportTiles from '../../../components/SportTiles';
import {setFilters, useFilters} from '../../../place/filters';
import {useFilterStyles} from '../styles/filters';
import FilterFields from './FilterFields';

// A tablet's filters, all in view beside the results.
export default function FilterPane() {
  const styles = useFilterStyles();
  const sport = useFilters(state => state.sport);
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
      <SportTiles
        value={sport ? [sport] : []}
        onChange={sports => setFilters({sport: sports.at(-1) ?? null})}
      />
      <FilterFields />
    </ScrollView>
  );
}
