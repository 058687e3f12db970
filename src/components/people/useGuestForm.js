import {useEffect} from 'react';
import useSchemaForm from '../../api/useSchemaForm';
import {guestSchema} from './guestSchema';

const BLANK = {
  name: '',
  nickname: '',
  sayAs: '',
  gender: 'unspecified',
  tier: null,
};

// A stray tap closes a sheet, so what was typed waits for the next opening.
let draft = BLANK;

export default function useGuestForm() {
  const form = useSchemaForm(guestSchema, draft);
  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback({values}) {
          draft = {...values};
        },
      }),
    [form],
  );
  function forget() {
    draft = BLANK;
  }
  return {form, forget};
}
