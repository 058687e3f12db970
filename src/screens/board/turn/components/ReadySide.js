import {View} from 'react-native';
import PixelText from '../../../../components/PixelText';
import {useColors} from '../../../../theme';
import Name from '../../components/Name';
import {useCardStyles} from '../styles/card';

export default function ReadySide({side, names, wide, width}) {
  const styles = useCardStyles();
  const {onSide} = useColors();
  return (
    <View style={[styles.side, styles[side]]}>
      <PixelText size={wide ? 56 : 30} color={onSide} allowFontScaling={false}>
        {side}
      </PixelText>
      <View>
        {names.map((label, place) => (
          <Name
            key={place}
            label={label}
            width={width - (wide ? 52 : 38)}
            height={wide ? 40 : 22}
            size={wide ? 34 : 18}
            color={onSide}
          />
        ))}
      </View>
    </View>
  );
}
