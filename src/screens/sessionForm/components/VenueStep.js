import VenuePicker from '../../../components/places/VenuePicker';
import useDraft from '../useDraft';
import Step from './Step';

export default function VenueStep() {
  const {draft, advance} = useDraft();
  return (
    <Step answered={Boolean(draft.venue)}>
      <VenuePicker value={draft.venue} onChange={venue => advance({venue})} />
    </Step>
  );
}
