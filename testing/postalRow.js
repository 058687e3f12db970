// One line of a GeoNames postal export.
export const postalRow = (country, code, name, {lat, lon}) =>
  [country, code, name, 'Region', '', '', '', '', '', lat, lon, ''].join('\t');

export const MILNGAVIE = {lat: 55.94, lon: -4.32};
export const G62_ROW = postalRow('GB', 'G62', 'Milngavie', MILNGAVIE);
