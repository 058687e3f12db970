import {useTranslation} from 'react-i18next';
import FormText from '../FormText';

// A shared tablet must not suggest the names that others typed.
export const NAME_INPUT = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
};

// The `nickname` and `sayAs` of a useSchemaForm form, and `name` if asked for.
export default function NameFields({form, withName = false}) {
  const {t} = useTranslation();
  return (
    <>
      {withName && (
        <FormText
          form={form}
          name="name"
          label={t('desk.person.name')}
          {...NAME_INPUT}
        />
      )}
      <FormText
        form={form}
        name="nickname"
        label={t('desk.person.nickname')}
        hint={t('desk.person.nicknameHint')}
        {...NAME_INPUT}
      />
      <FormText
        form={form}
        name="sayAs"
        label={t('desk.person.sayAs')}
        hint={t('desk.person.sayAsHint')}
        {...NAME_INPUT}
      />
    </>
  );
}
