import {useTranslation} from 'react-i18next';
import {GENDERS} from '../../../rules/vocabulary.js';
import {optionsOf} from '../../i18n/options';
import Choices from '../Choices';

export default function GenderChoices({value, onChange}) {
  const {t} = useTranslation();
  return (
    <Choices
      label={t('desk.person.gender')}
      options={optionsOf('common.genders', GENDERS)}
      value={value}
      onChange={onChange}
    />
  );
}
