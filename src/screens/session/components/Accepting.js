import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {call} from '../../../api/client';
import useAction from '../../../api/useAction';
import SwitchRow from '../../../components/SwitchRow';
import ScopeSheet from './ScopeSheet';

export default function Accepting({session}) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const save = useAction(changes =>
    call('patch', `/sessions/${session.id}`, changes),
  );
  const accepting = save.isPending
    ? save.variables.accepting
    : session.accepting;
  const flip = scope => save.mutate({accepting: !accepting, scope});
  return (
    <>
      <SwitchRow
        icon={accepting ? 'door-open' : 'door-closed-lock'}
        title={t('home.accepting')}
        detail={accepting ? null : t('session.reopenHint')}
        value={accepting}
        onChange={() => (session.seriesId ? setAsking(true) : flip('night'))}
      />
      {asking && (
        <ScopeSheet
          title={t(accepting ? 'session.closeTitle' : 'session.reopenTitle')}
          session={session}
          onChoose={flip}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
