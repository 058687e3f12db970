import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {distanceText} from '../../place/distanceText';
import {useMapStyles} from './styles/map';

export default function PlotRings({km, radius}) {
  const {t} = useTranslation();
  const styles = useMapStyles();
  return (
    <View aria-hidden style={styles.layer}>
      <View style={[styles.line, styles.across, {width: radius * 2}]} />
      <View style={[styles.line, styles.down, {height: radius * 2}]} />
      {[1, 0.5].map(share => (
        <View
          key={share}
          style={[
            styles.ring,
            {width: radius * 2 * share, height: radius * 2 * share},
          ]}>
          <Text
            variant="labelSmall"
            allowFontScaling={false}
            style={styles.ringLabel}>
            {distanceText(km * share)}
          </Text>
        </View>
      ))}
      <Text variant="labelLarge" allowFontScaling={false} style={styles.north}>
        {t('places.north')}
      </Text>
      <View style={styles.centre} />
    </View>
  );
}
