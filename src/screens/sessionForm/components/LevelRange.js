import {useTranslation} from 'react-i18next';
import {LEVELS} from '../../../../rules/vocabulary.js';
import Choices from '../../../components/Choices';
import Panel from '../../../components/Panel';
import {optionsOf} from '../../../i18n/options';
import {withLevel} from '../draft';
import useDraft from '../useDraft';

export default function LevelRange() {
  const {t} = useTranslation();
  const {draft, change} = useDraft();
  return (
    <Panel>
      {['levelMin', 'levelMax'].map(end => (
        <Choices
          key={end}
          label={t(`sessionForm.${end}`)}
          options={optionsOf('common.levels', LEVELS)}
          value={draft[end]}
          onChange={level => change(withLevel(draft, end, level))}
        />
      ))}
    </Panel>
  );
}
