import {useNavigation, useRoute} from '@react-navigation/native';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {profileInput} from '../../../rules/input/accounts.js';
import {GENDERS} from '../../../rules/vocabulary.js';
import {rememberUser, useAccount} from '../../api/account';
import {call} from '../../api/client';
import useAction from '../../api/useAction';
import useSchemaForm from '../../api/useSchemaForm';
import Action from '../../components/Action';
import Choices from '../../components/Choices';
import FormText from '../../components/FormText';
import Note from '../../components/Note';
import Screen from '../../components/Screen';
import useLeaveGuard from '../../components/useLeaveGuard';
import {optionsOf} from '../../i18n/options';
import SportLevels from './components/SportLevels';

const formValuesOf = user => ({
  displayName: user?.displayName ?? '',
  bio: user?.bio ?? '',
  gender: user?.gender ?? 'unspecified',
  sports: (user?.sports ?? [])
    .filter(entry => entry.selfLevel)
    .map(({sport, selfLevel}) => ({sport, selfLevel})),
});

// A new account's first screen, and later the profile's edit form.
export default function ProfileSetup() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const editing = useRoute().name === 'EditProfile';
  const form = useSchemaForm(profileInput, formValuesOf(useAccount()?.user));
  const markSaved = useLeaveGuard(form.formState.isDirty && editing);
  const save = useAction(input => call('patch', '/me', input), {
    onSuccess(user) {
      markSaved();
      rememberUser(user);
      if (editing) {
        navigation.goBack();
      }
    },
  });
  return (
    <Screen
      title={t(editing ? 'profile.edit' : 'profile.welcome')}
      back={editing}
      footer={
        <Action
          label={t('common.save')}
          busy={save.isPending}
          onPress={form.handleSubmit(input => save.mutate(input))}
        />
      }>
      <FormText
        form={form}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      {editing && (
        <FormText form={form} name="bio" label={t('profile.bio')} multiline />
      )}
      <Controller
        control={form.control}
        name="gender"
        render={({field}) => (
          <Choices
            label={t('profile.gender')}
            options={optionsOf('common.genders', GENDERS)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Note>{t('profile.genderHint')}</Note>
      <Controller
        control={form.control}
        name="sports"
        render={({field}) => (
          <SportLevels value={field.value} onChange={field.onChange} />
        )}
      />
    </Screen>
  );
}
