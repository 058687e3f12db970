import {useEffect} from 'react';
import useSchemaForm from '../../api/useSchemaForm';
import useKeptDraft from '../useKeptDraft';
import {guestSchema} from './guestSchema';

const BLANK = {
  name: '',
  nickname: '',
  sayAs: '',
  gender: 'unspecified',
  tier: null,
};

export default function useGuestForm() {
  const [draft, keep] = useKeptDraft('guest', BLANK);
  const form = useSchemaForm(guestSchema, draft);
  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => keep({...values}),
      }),
    [form, keep],
  );
  return {form, forget: () => keep(BLANK)};
}
