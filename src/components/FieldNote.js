import Note from './Note';

// What stands under a field: its error, or else its hint.
export default function FieldNote({error, hint}) {
  const text = error || hint;
  return text ? <Note error={Boolean(error)}>{text}</Note> : null;
}
