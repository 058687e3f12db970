import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {codeInput} from '../../../../../rules/input/accounts.js';
import {call} from '../../../../api/client';
import {errorText} from '../../../../api/errorText';
import useSchemaForm from '../../../../api/useSchemaForm';
import Action from '../../../../components/Action';
import MailedCodeField from '../../../../components/MailedCodeField';
import Note from '../../../../components/Note';

// Never names the address: whoever stands at the board can read this.
export default function MailedCode({onProved}) {
  const {t} = useTranslation();
  const form = useSchemaForm(codeInput, {code: ''});
  const request = useMutation({
    mutationFn: () => call('post', '/me/code/request'),
  });
  const verify = useMutation({
    mutationFn: input => call('post', '/me/code/verify', input),
    onSuccess: onProved,
  });
  const submit = form.handleSubmit(input => verify.mutate(input));
  return (
    <>
      <Note>{t(request.isSuccess ? 'desk.pin.sent' : 'desk.pin.byMail')}</Note>
      {request.error && <Note error>{errorText(request.error)}</Note>}
      <Action
        kind={request.isSuccess ? 'plain' : 'main'}
        label={t(request.isSuccess ? 'desk.pin.sendAgain' : 'desk.pin.send')}
        busy={request.isPending}
        onPress={request.mutate}
      />
      <MailedCodeField
        form={form}
        label={t('desk.pin.mailedCode')}
        onSubmit={submit}
      />
      {verify.error && <Note error>{errorText(verify.error)}</Note>}
      <Action
        kind={request.isSuccess ? 'main' : 'plain'}
        label={t('common.next')}
        busy={verify.isPending}
        onPress={submit}
      />
    </>
  );
}
