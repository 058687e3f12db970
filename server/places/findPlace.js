import {Refusal} from '../../rules/refusals/index.js';
import {findPostcode} from './findPostcode.js';
import {findTown} from './findTown.js';
import {ENDS_IN_POSTCODE} from './postcodeForms.js';

const MAX_ALTERNATIVES = 5;

// Takes a postcode in any form, or a town's name. Answers {place, alternatives}.
export async function findPlace(db, packaged, {postcode: text, country}) {
  const attempts = [
    [findPostcode, /\p{N}/u.test(text) && text],
    [findPostcode, ENDS_IN_POSTCODE.exec(text)?.[1]],
    [findTown, text],
  ];
  for (const [find, part] of attempts) {
    const [place, ...others] = part
      ? await find(db, packaged, part, country)
      : [];
    if (place) {
      return {place, alternatives: others.slice(0, MAX_ALTERNATIVES)};
    }
  }
  throw new Refusal('place_not_found', {text});
}
