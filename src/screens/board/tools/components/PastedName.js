import {useTranslation} from 'react-i18next';
import {isHere} from '../../../../../rules/board/players.js';
import Row from '../../../../components/Row';
import Tap from '../../../../components/Tap';

export default function PastedName({entry, onToggle}) {
  const {t} = useTranslation();
  const {key, id, name, status, chosen} = entry;

  function meaning() {
    if (isHere(status)) {
      return t(chosen ? 'desk.paste.secondOne' : 'desk.paste.alreadyHere');
    }
    return t(id ? `desk.status.${status}` : 'desk.paste.newGuest');
  }

  return (
    <Tap
      role="checkbox"
      label={`${name}, ${meaning()}`}
      aria-checked={chosen}
      onPress={() => onToggle(key)}>
      <Row
        icon={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
        title={name}
        detail={meaning()}
      />
    </Tap>
  );
}
