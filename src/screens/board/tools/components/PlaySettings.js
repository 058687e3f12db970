import {useTranslation} from 'react-i18next';
import {
  FORMATS,
  PICK_MODES,
  SCORE_MODES,
} from '../../../../../rules/vocabulary.js';
import useHostSend from '../../../../boardMode/useHostSend';
import Choices from '../../../../components/Choices';
import Note from '../../../../components/Note';
import SwitchRow from '../../../../components/SwitchRow';
import {optionsOf} from '../../../../i18n/options';
import {useBoard} from '../../../../sync';

export default function PlaySettings() {
  const {t} = useTranslation();
  const board = useBoard();
  const send = useHostSend();
  const bind = setting => ({
    value: board[setting],
    onChange: value => send('editSettings', {[setting]: value}),
  });
  return (
    <>
      <Choices
        label={t('desk.tools.pickMode')}
        options={optionsOf('common.pickModes', PICK_MODES)}
        {...bind('pickMode')}
      />
      <Note>{t(`common.pickModeHints.${board.pickMode}`)}</Note>
      <Choices
        label={t('desk.tools.format')}
        options={optionsOf('common.formats', FORMATS)}
        {...bind('format')}
      />
      <Choices
        label={t('desk.tools.scoreMode')}
        options={optionsOf('common.scoreModes', SCORE_MODES)}
        {...bind('scoreMode')}
      />
      <SwitchRow
        title={t('desk.tools.winnersFirst')}
        detail={t('desk.tools.winnersFirstHint')}
        {...bind('winnersFirst')}
      />
    </>
  );
}
