import {useTranslation} from 'react-i18next';
import {closeTools} from '../../../../boardMode/tools';
import Strip from '../../../../components/live/Strip';
import useNow from '../../../../components/useNow';

export default function ToolsOpenStrip({closesAt}) {
  const {t} = useTranslation();
  const seconds = Math.max(0, Math.ceil((closesAt - useNow(1000)) / 1000));
  return (
    <Strip
      icon="lock-open-variant"
      title={t('desk.boardMode.toolsOpen')}
      detail={t('desk.boardMode.locksIn', {seconds})}
      action={{label: t('desk.boardMode.lockNow'), onPress: closeTools}}
    />
  );
}
