import {useTranslation} from 'react-i18next';
import useBoardMode from '../../../../boardMode/useBoardMode';
import useHostRights from '../../../../boardMode/useHostRights';
import Strip from '../../../../components/live/Strip';
import {useBoard} from '../../../../sync';

export default function UnreachableStrip() {
  const {t} = useTranslation();
  const isLive = useBoard(board => board?.state === 'live');
  const {canManage} = useHostRights();
  const {becomeBoard} = useBoardMode();
  return (
    isLive && (
      <Strip
        icon="tablet"
        title={t('desk.sync.unreachable')}
        detail={t('desk.sync.unreachableHint')}
        action={
          canManage && {
            label: t('desk.boardMode.takeOver.yes'),
            onPress: becomeBoard,
          }
        }
      />
    )
  );
}
