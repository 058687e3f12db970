import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useFetch from '../../../api/useFetch';
import {useLockedSession} from '../../../boardMode/lock';
import useSessionId from '../../../boardMode/useSessionId';
import Header from '../../../components/Header';
import HeaderAction from '../../../components/HeaderAction';
import {titleOf} from '../../../components/sessions/sessionText';
import {useBoard, useViewer} from '../../../sync';
import useArrangement from '../useArrangement';
import useOpenSheet from '../useOpenSheet';
import SpeechToggle from './SpeechToggle';
import UndoKey from './UndoKey';

export default function BoardHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sessionId = useSessionId();
  const openSheet = useOpenSheet();
  const {tablet, atSide} = useArrangement();
  const {accountRole} = useViewer();
  const locked = Boolean(useLockedSession());
  const sport = useBoard(board => board?.sport);
  const format = useBoard(board => board?.format);

  const session = useFetch(`/sessions/${sessionId}`, {keep: true}).data;

  const title = [
    ...(session && tablet ? [titleOf(session)] : []),
    sport ? t(`common.sports.${sport}`) : t('common.appName'),
    ...(format && tablet ? [t(`common.formats.${format}`)] : []),
  ].join(' · ');

  return (
    <Header
      title={title}
      back={!locked}
      actions={
        <>
          {sport && (tablet || atSide) && <UndoKey />}
          <SpeechToggle />
          {accountRole !== 'player' ? (
            <HeaderAction
              icon="tune-variant"
              label={t('board.hostTools')}
              onPress={() => openSheet('tools')}
            />
          ) : (
            <HeaderAction
              icon="history"
              label={t('board.history')}
              onPress={() => navigation.navigate('History', {sessionId})}
            />
          )}
        </>
      }
    />
  );
}
