import {useTranslation} from 'react-i18next';
import Row from '../../../../components/Row';
import {useBoard} from '../../../../sync';

export default function SettingsRow({onPress}) {
  const {t} = useTranslation();
  const {pickMode, format, scoreMode} = useBoard();
  return (
    <Row
      icon="tune"
      title={t('desk.tools.pages.settings')}
      detail={[
        t(`common.pickModes.${pickMode}`),
        t(`common.formats.${format}`),
        t(`common.scoreModes.${scoreMode}`),
      ].join(' · ')}
      onPress={onPress}
    />
  );
}
