import {MAX_NAME_LENGTH} from '../input/fields.js';
import {Refusal} from '../refusals/index.js';
import {cleanName} from './cleanName.js';
import {entriesOf} from './listEntries.js';

const MAX_NAMES = 200;
const MAX_TEXT_LENGTH = 50000;

// Namesakes are all kept: two people may share a name, and the preview shows both.
export function parseNameList(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new Refusal('too_many_names', {limit: MAX_NAMES});
  }
  const names = [];
  const skipped = [];
  for (const entry of entriesOf(text)) {
    const name = cleanName(entry.text);
    if (entry.isHeading) {
      skipped.push({text: entry.text, why: 'heading'});
    } else if (!name) {
      skipped.push({text: entry.text, why: 'noName'});
    } else if (name.length > MAX_NAME_LENGTH) {
      skipped.push({text: entry.text, why: 'tooLong'});
    } else {
      names.push(name);
    }
  }
  if (names.length > MAX_NAMES) {
    throw new Refusal('too_many_names', {limit: MAX_NAMES});
  }
  return {names, skipped};
}
