// The names on the command line, or all that are known when it has none.
export function chosenFrom(known) {
  const names = process.argv.slice(2);
  const unknown = names.find(name => !known.includes(name));
  if (unknown) {
    console.error(`There is no "${unknown}". Choose from ${known.join(', ')}.`);
    process.exit(2);
  }
  return names.length > 0 ? names : known;
}
