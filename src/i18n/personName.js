import i18next from 'i18next';
import {FORMER_PLAYER} from '../../rules/ops/people.js';

// A deleted account's name is stored in English, and may be numbered: "… (2)".
// A function as the replacement spares every other name the look-up.
export const personName = label =>
  (label || FORMER_PLAYER.name).replace(FORMER_PLAYER.name, () =>
    i18next.t('common.formerPlayer'),
  );

// For small print, beside something that gives the whole name.
export const firstName = label => label.split(' ')[0];

export const sortedByName = people =>
  [...people].sort((a, b) => a.name.localeCompare(b.name));
