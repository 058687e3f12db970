import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useSessionId from '../../../../boardMode/useSessionId';
import {layout} from '../../../../components/styles/layout';
import Tile from './Tile';

export default function ScreenLinks({onDone}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sessionId = useSessionId();

  function open(screen) {
    onDone();
    navigation.navigate(screen, {sessionId});
  }

  return (
    <View style={layout.row}>
      <Tile
        icon="account-group"
        label={t('participants.title')}
        onPress={() => open('Participants')}
      />
      <Tile
        icon="history"
        label={t('history.title')}
        onPress={() => open('History')}
      />
    </View>
  );
}
