import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import useSchemaForm from '../../../../api/useSchemaForm';
import Action from '../../../../components/Action';
import FormText from '../../../../components/FormText';
import GenderChoices from '../../../../components/people/GenderChoices';
import {guestSchema} from '../../../../components/people/guestSchema';
import {NAME_INPUT} from '../../../../components/people/NameFields';

// What a name alone leaves open: which namesake this is, or a guest's gender on
// a mixed night. `asked` is {person, nickname, gender}, the last two as flags.
export default function ArrivalDetails({asked, onDone, onBack}) {
  const {t} = useTranslation();
  const {name} = asked.person;
  const form = useSchemaForm(guestSchema, {name, gender: 'unspecified'});
  const gender = useWatch({control: form.control, name: 'gender'});
  const submit = form.handleSubmit(onDone);
  return (
    <>
      <Text variant="bodyLarge">
        {asked.nickname ? t('desk.person.namesake', {name}) : name}
      </Text>
      {asked.nickname && (
        <FormText
          form={form}
          name="nickname"
          label={t('desk.person.nickname')}
          hint={t('desk.person.nicknameHint')}
          autoFocus
          onSubmitEditing={() => submit()}
          {...NAME_INPUT}
        />
      )}
      {asked.gender && (
        <GenderChoices
          value={gender}
          onChange={value => form.setValue('gender', value)}
        />
      )}
      <Action label={t('desk.checkIn.pegOn')} onPress={submit} />
      <Action kind="text" label={t('common.back')} onPress={onBack} />
    </>
  );
}
