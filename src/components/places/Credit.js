import Note from '../Note';

export default function Credit({place}) {
  return place?.credit ? <Note variant="bodySmall">{place.credit}</Note> : null;
}
