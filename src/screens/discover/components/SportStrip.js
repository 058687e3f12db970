import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Icon, Text} from 'react-native-paper';
import {SPORTS} from '../../../../rules/vocabulary.js';
import SportArt from '../../../components/SportArt';
import {useChoiceStyles} from '../../../components/styles/choices';
import Tap from '../../../components/Tap';
import {setFilters, useFilters} from '../../../place/filters';
import {useColors} from '../../../theme';
import {useFilterStyles} from '../styles/filters';

// The sport tiles in one row. A second tap on the chosen one shows every sport again.
export default function SportStrip() {
  const {t} = useTranslation();
  const styles = useFilterStyles();
  const {tick} = useChoiceStyles();
  const colors = useColors();
  const chosen = useFilters(state => state.sport);
  return (
    <View role="group" aria-label={t('discover.sport')} style={styles.sports}>
      {SPORTS.map(sport => (
        <Tap
          key={sport}
          role="checkbox"
          label={t(`common.sports.${sport}`)}
          aria-checked={sport === chosen}
          style={[styles.sport, sport === chosen && styles.chosenSport]}
          onPress={() => setFilters({sport: sport === chosen ? null : sport})}>
          <SportArt sport={sport} size={32} />
          <Text maxFontSizeMultiplier={1} style={styles.sportName}>
            {t(`common.sports.${sport}`)}
          </Text>
          {sport === chosen && (
            <View style={tick}>
              <Icon source="check-bold" size={12} color={colors.onBrass} />
            </View>
          )}
        </Tap>
      ))}
    </View>
  );
}
