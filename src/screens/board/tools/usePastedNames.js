import {useState} from 'react';
import {create} from 'zustand';
import {matchNames, parseNameList} from '../../../../rules/index.js';
import {errorText} from '../../../api/errorText';
import {isHere} from '../../../components/people/statuses';
import {toggled} from '../../../components/toggled';
import {useBoard} from '../../../sync';

// Outside the sheet, so that a stray tap on the backdrop loses nothing.
const useDraft = create(() => ({text: ''}));

function read(text) {
  try {
    return parseNameList(text);
  } catch (refusal) {
    return {names: [], skipped: [], problem: errorText(refusal)};
  }
}

// `entries` are {key, name, id, status, chosen}. Whoever is here starts unticked.
export default function usePastedNames() {
  const text = useDraft(draft => draft.text);
  const [flipped, setFlipped] = useState([]);
  const {names, skipped, problem} = read(text);
  const entries = matchNames(useBoard(), names).map((match, place) => {
    const key = `${place} ${match.name}`;
    return {
      ...match,
      key,
      chosen: isHere(match.status) === flipped.includes(key),
    };
  });
  return {
    text,
    entries,
    skipped,
    problem,
    setText: typed => useDraft.setState({text: typed}),
    toggle: key => setFlipped(toggled(flipped, key)),
  };
}
