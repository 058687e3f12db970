import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Action from '../../components/Action';
import Screen from '../../components/Screen';
import DayRail from '../../components/sessions/DayRail';
import {toggled} from '../../components/toggled';
import useWide from '../../components/useWide';
import {setFilters, useFilters} from '../../place/filters';
import {useColors} from '../../theme';
import FilterBar from './components/FilterBar';
import FilterPane from './components/FilterPane';
import MapResults from './components/MapResults';
import SessionList from './components/SessionList';
import {useDiscoverStyles} from './styles/discover';

const VIEWS = {
  list: {Results: SessionList, other: 'map', icon: 'map'},
  map: {Results: MapResults, other: 'list', icon: 'format-list-bulleted'},
};

export default function Discover() {
  const {t} = useTranslation();
  const styles = useDiscoverStyles();
  const colors = useColors();
  const wide = useWide();
  const {days, view} = useFilters();
  const {Results, other, icon} = VIEWS[view];
  return (
    <Screen
      main
      scroll={false}
      title={t('common.places.Discover')}
      actions={
        <Action
          kind="wood"
          buttonColor={colors.wood}
          icon={icon}
          label={t(`discover.views.${other}`)}
          onPress={() => setFilters({view: other})}
        />
      }
      top={
        <DayRail
          chosen={days}
          onDay={day => setFilters({days: toggled(days, day)})}
        />
      }>
      <View style={styles.panes}>
        {wide && <FilterPane />}
        <Results filters={wide ? null : <FilterBar />} />
      </View>
    </Screen>
  );
}
