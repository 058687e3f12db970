import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {layout} from '../../../../components/styles/layout';
import Tile from './Tile';

export default function Shortcuts({onOpen}) {
  const {t} = useTranslation();
  return (
    <View style={layout.row}>
      <Tile
        icon="account-plus"
        label={t('desk.tools.pages.guest')}
        onPress={() => onOpen('guest')}
      />
      <Tile
        icon="clipboard-list-outline"
        label={t('desk.tools.pages.paste')}
        onPress={() => onOpen('paste')}
      />
    </View>
  );
}
