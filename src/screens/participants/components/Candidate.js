import {useTranslation} from 'react-i18next';
import Action from '../../../components/Action';
import {addKnown} from '../../../components/people/addKnown';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';
import {showToast} from '../../../components/toast';
import {useSend} from '../../../sync';

// Someone from another session is first put on tonight's list, then checked in.
export default function Candidate({person}) {
  const {t} = useTranslation();
  const send = useSend();
  const {label, status} = person;
  const verb = status === 'absent' ? 'add' : 'checkIn';

  function add() {
    if (addKnown(send, person, verb === 'checkIn')) {
      showToast(t(`participants.done.${verb}`, {name: label}));
    }
  }

  return (
    <Row
      start={<Photo name={label} />}
      title={label}
      detail={t(`desk.status.${status}`)}
      end={
        <Action
          kind="text"
          label={t(`participants.${verb}`)}
          accessibilityLabel={`${t(`participants.${verb}`)}: ${label}`}
          onPress={add}
        />
      }
    />
  );
}
