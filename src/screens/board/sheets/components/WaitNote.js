import {useTranslation} from 'react-i18next';
import Note from '../../../../components/Note';
import useWait from '../../useWait';
import {waitText} from '../../wording';

// Answers "when am I on?" at the tablet, for those with no phone.
export default function WaitNote({id}) {
  const {t} = useTranslation();
  const wait = useWait(id);
  return wait ? (
    <Note>
      {t('board.me.place', wait)} · {waitText(wait.minutes)}
    </Note>
  ) : null;
}
