import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import PixelText from '../../../components/PixelText';
import {nameOn} from '../../../components/score/sides';
import {layout} from '../../../components/styles/layout';
import Tap from '../../../components/Tap';
import {useColors} from '../../../theme';
import {useHistoryStyles} from '../styles/history';

export default function SidePlaces({board, side, ids, liftedId, onPress}) {
  const {t} = useTranslation();
  const styles = useHistoryStyles();
  const colors = useColors();
  return (
    <View style={[styles.side, styles[side]]}>
      <PixelText size={36} color={colors.onSide} style={layout.centredText}>
        {side}
      </PixelText>
      {ids.map(id => (
        <Tap
          key={id}
          label={t('board.court.side', {
            side,
            names: nameOn(board, id),
          })}
          aria-selected={id === liftedId}
          style={[styles.place, id === liftedId && styles.liftedPlace]}
          onPress={() => onPress(id)}>
          <Text variant="titleMedium" style={styles.placeName}>
            {nameOn(board, id)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
