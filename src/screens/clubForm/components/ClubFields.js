import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {newClub} from '../../../../rules/input/clubs.js';
import {call} from '../../../api/client';
import useAction from '../../../api/useAction';
import useSchemaForm from '../../../api/useSchemaForm';
import Action from '../../../components/Action';
import {useField} from '../../../components/fields';
import FormText from '../../../components/FormText';
import Note from '../../../components/Note';
import VenuePicker from '../../../components/places/VenuePicker';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SportTiles from '../../../components/SportTiles';
import useLeaveGuard from '../../../components/useLeaveGuard';
import {newId} from '../../../device/ids';

export default function ClubFields({club, goBackWhenSaved}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [venue, setVenue] = useState(club?.venue ?? null);
  // Made here, so that Retry after a lost answer cannot create a second club.
  const [id] = useState(newId);
  const form = useSchemaForm(newClub, {
    name: club?.name ?? '',
    sports: club?.sports ?? [],
    venueId: club?.venueId,
  });
  const sports = useField(form, 'sports');
  const venueId = useField(form, 'venueId');
  const {errors, isDirty} = form.formState;
  const markSaved = useLeaveGuard(isDirty);
  const save = useAction(
    input =>
      club
        ? call('patch', `/clubs/${club.id}`, input)
        : call('post', '/clubs', {...input, id}),
    {
      onSuccess(saved) {
        markSaved();
        return goBackWhenSaved
          ? navigation.goBack()
          : navigation.replace('Club', {clubId: saved.id});
      },
    },
  );

  function chooseVenue(chosen) {
    setVenue(chosen);
    venueId.onChange(chosen.id);
  }

  const footer = (
    <>
      {errors.sports && <Note error>{t('club.sportsMissing')}</Note>}
      {errors.venueId && <Note error>{t('club.venueMissing')}</Note>}
      <Action
        label={t(club ? 'common.save' : 'club.create')}
        busy={save.isPending}
        onPress={form.handleSubmit(input => save.mutate(input))}
      />
    </>
  );

  return (
    <Screen title={t(club ? 'club.edit' : 'club.new')} footer={footer}>
      <FormText
        form={form}
        name="name"
        label={t('club.name')}
        autoCapitalize="words"
      />
      <Section title={t('club.sports')}>
        <SportTiles {...sports} />
      </Section>
      <Section title={t('club.venue')}>
        <VenuePicker value={venue} onChange={chooseVenue} />
      </Section>
    </Screen>
  );
}
