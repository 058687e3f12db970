import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import Panel from '../../../components/Panel';
import PixelText from '../../../components/PixelText';
import BoardAction from '../../../components/sessions/BoardAction';
import {layout} from '../../../components/styles/layout';
import {versusText} from '../../../components/score/sides';
import {personName} from '../../../i18n/personName';

export default function LiveCourts({night: {session, waiting, courts}}) {
  const {t} = useTranslation();

  const describe = ({state, sideA, sideB}) =>
    state === 'playing'
      ? versusText(...[sideA, sideB].map(side => side.map(personName)))
      : t(`board.court.${state}`);
  return (
    <Panel>
      <Text variant="titleMedium">{`${t(`common.sports.${session.sport}`)} · ${session.local.start} · ${t('club.waiting', {waiting})}`}</Text>
      {courts.map(court => (
        <View key={court.number} style={layout.row}>
          <PixelText>{court.number}</PixelText>
          <Text style={layout.grow}>{describe(court)}</Text>
        </View>
      ))}
      <BoardAction kind="plain" sessionId={session.id} />
    </Panel>
  );
}
