import {parse as parseUk} from 'postcode';
import {foldedWords} from './townNames.js';

// Full postcodes that fall into an area and a unit: Canadian, ZIP+4, Portuguese, Dutch.
const TWO_PARTS = [
  /^([A-Z]\d[A-Z])(\d[A-Z]\d)$/,
  /^(\d{5})(\d{4})$/,
  /^(\d{4})(\d{3})$/,
  /^(\d{4})([A-Z]{2})$/,
];
const DISTRICT = '[A-Z]{1,2}\\d[A-Z\\d]?';
const UK_DISTRICT = new RegExp(`^${DISTRICT}$`);
const UK_SECTOR = new RegExp(`^(${DISTRICT}) ?(\\d[A-Z]?)$`);

// A pasted address, '12 High St, Currie EH14 1BZ', ends in its postcode.
export const ENDS_IN_POSTCODE = new RegExp(
  `[\\s,](${DISTRICT} ?\\d[A-Z]{2}|[A-Z]\\d[A-Z] ?\\d[A-Z]\\d|\\d{5}(?:-\\d{4})?)\\.?$`,
  'i',
);

const wordsOf = text => foldedWords(text).map(word => word.toUpperCase());
const compactOf = text => wordsOf(text).join('');

function partsOf(text) {
  const compact = compactOf(text);
  const uk = parseUk(compact);
  if (uk.valid) {
    return [uk.outcode, uk.incode];
  }
  const form = TWO_PARTS.find(pattern => pattern.test(compact));
  return form ? form.exec(compact).slice(1) : [compact];
}

// Each part ends in a space, so 'EH1 ' begins the keys of that district and not EH14's.
export const postcodeKey = text => `${partsOf(text).join(' ')} `;

// British and Canadian codes get their one space; others stay as they were typed.
export const tidyPostcode = text =>
  /^[A-Z]\w+ \w+ $/.test(postcodeKey(text))
    ? postcodeKey(text).trim()
    : text.toUpperCase();

// What a typed postcode may mean, as beginnings of keys, the most exact first:
// 'eh141bz' gives 'EH14 1BZ ', 'EH14 1' and 'EH14 '.
export function keyPrefixes(text) {
  const [area, unit] = partsOf(text);
  if (unit) {
    return [`${area} ${unit} `, `${area} ${unit[0]}`, `${area} `];
  }
  const words = wordsOf(text);
  const [, district, sector] = UK_SECTOR.exec(words.join(' ')) ?? [];
  if (!sector) {
    return [`${area} `];
  }
  const inSector = [`${district} ${sector}`, `${district} `];
  // 'DG3 5' is a sector. 'G62' is a district, and never sector 2 of G6; 'EH141' can only be a sector.
  const isDistrict = words.length === 1 && UK_DISTRICT.test(area);
  return isDistrict ? [`${area} `] : inSector;
}

// A last resort for a district that was split, as AB5 was into AB51 to AB56.
export const widerPrefixes = text =>
  /^[A-Z]{2}\d(?= $)/.exec(postcodeKey(text)) ?? [];

// Whether only the US or Canada writes a postcode so: '10001-2345' or 'M5V 3L9'.
export const isNorthAmerican = text =>
  TWO_PARTS.slice(0, 2).some(form => form.test(compactOf(text)));

export const isBritish = text =>
  parseUk(compactOf(text)).valid ||
  (!isNorthAmerican(text) && keyPrefixes(text).length === 2);
