import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Icon} from 'react-native-paper';
import {SPORTS} from '../../rules/vocabulary.js';
import {useColors} from '../theme';
import PixelText from './PixelText';
import SportArt from './SportArt';
import {useChoiceStyles} from './styles/choices';
import {layout} from './styles/layout';
import Tap from './Tap';
import {toggled} from './toggled';

// Big picture tiles. An array as `value` allows several.
export default function SportTiles({value, large = false, onChange}) {
  const {t} = useTranslation();
  const styles = useChoiceStyles();
  const colors = useColors();
  const several = Array.isArray(value);
  return (
    <View role={several ? 'group' : 'radiogroup'} style={layout.wrap}>
      {SPORTS.map(sport => {
        const chosen = several ? value.includes(sport) : value === sport;
        return (
          <Tap
            key={sport}
            role={several ? 'checkbox' : 'radio'}
            label={t(`common.sports.${sport}`)}
            aria-checked={chosen}
            style={[
              styles.tile,
              large && styles.largeTile,
              chosen && styles.chosenTile,
            ]}
            onPress={() => onChange(several ? toggled(value, sport) : sport)}>
            <SportArt sport={sport} size={large ? 96 : 72} />
            <PixelText
              size={large ? 28 : 22}
              color={chosen ? colors.brass : colors.onFelt}
              style={layout.centredText}>
              {t(`common.sports.${sport}`)}
            </PixelText>
            {chosen && (
              <View style={styles.tick}>
                <Icon source="check-bold" size={18} color={colors.onBrass} />
              </View>
            )}
          </Tap>
        );
      })}
    </View>
  );
}
