import {useTranslation} from 'react-i18next';
import Note from '../../../components/Note';
import {isHere} from '../../../components/people/statuses';

export default function Summary({people}) {
  const {t} = useTranslation();
  const count = test => people.filter(({status}) => test(status)).length;
  return (
    <Note>
      {t('participants.summary', {
        here: count(isHere),
        expected: count(status => status === 'joined'),
        left: count(status => status === 'left'),
      })}
    </Note>
  );
}
