import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import Action from '../../../components/Action';
import Panel from '../../../components/Panel';
import PixelText from '../../../components/PixelText';
import {layout} from '../../../components/styles/layout';
import {sideText} from '../../../components/score/sides';
import {personName} from '../../../i18n/personName';

export default function LiveCourts({night: {session, waiting, courts}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const describe = ({state, sideA, sideB}) =>
    state === 'playing'
      ? t('club.versus', {
          sideA: sideText(sideA.map(personName)),
          sideB: sideText(sideB.map(personName)),
        })
      : t(`club.courtStates.${state}`);
  return (
    <Panel>
      <Text variant="titleMedium">{`${t(`common.sports.${session.sport}`)} · ${session.local.start} · ${t('club.waiting', {waiting})}`}</Text>
      {courts.map(court => (
        <View key={court.number} style={layout.row}>
          <PixelText>{court.number}</PixelText>
          <Text style={layout.grow}>{describe(court)}</Text>
        </View>
      ))}
      <Action
        kind="plain"
        label={t('club.openBoard')}
        onPress={() => navigation.navigate('Board', {sessionId: session.id})}
      />
    </Panel>
  );
}
