import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isHere} from '../../../../../rules/board/players.js';
import Action from '../../../../components/Action';
import Note from '../../../../components/Note';
import {addKnown} from '../../../../components/people/addKnown';
import SwitchRow from '../../../../components/SwitchRow';
import TextField from '../../../../components/TextField';
import {showToast} from '../../../../components/toast';
import {newId} from '../../../../device/ids';
import {useSend} from '../../../../sync';
import usePastedNames from '../usePastedNames';
import PastedName from './PastedName';

export default function PasteList({onDone}) {
  const {t} = useTranslation();
  const send = useSend();
  const {text, entries, skipped, problem, setText, toggle} = usePastedNames();
  const [arrived, setArrived] = useState(true);
  const chosen = entries.filter(entry => entry.chosen);

  const add = entry =>
    entry.id && !isHere(entry.status)
      ? addKnown(send, entry, arrived)
      : send('addGuest', {attendanceId: newId(), name: entry.name, arrived});

  function addAll() {
    const failedAt = chosen.findIndex(entry => !add(entry));
    if (failedAt >= 0) {
      setText(
        chosen
          .slice(failedAt)
          .map(entry => entry.name)
          .join('\n'),
      );
      return;
    }
    setText('');
    showToast(t('desk.paste.added', {count: chosen.length}));
    onDone();
  }

  return (
    <>
      <TextField
        multiline
        numberOfLines={5}
        autoCorrect={false}
        label={t('desk.paste.names')}
        hint={t('desk.paste.hint')}
        error={problem}
        value={text}
        onChangeText={setText}
      />
      {entries.map(entry => (
        <PastedName key={entry.key} entry={entry} onToggle={toggle} />
      ))}
      {skipped.map((line, place) => (
        <Note key={place} numberOfLines={2}>
          {t(`desk.paste.skipped.${line.why}`, {text: line.text})}
        </Note>
      ))}
      <SwitchRow
        title={t('desk.paste.arrived')}
        detail={t(arrived ? 'desk.paste.arrivedOn' : 'desk.paste.arrivedOff')}
        value={arrived}
        onChange={setArrived}
      />
      <Action
        label={t('desk.paste.add', {count: chosen.length})}
        disabled={chosen.length === 0}
        onPress={addAll}
      />
    </>
  );
}
