import VenuePicker from '../../../components/places/VenuePicker';
import useDraft from '../useDraft';
import Step from './Step';

export default function VenueStep() {
  const {bind} = useDraft();
  return (
    <Step>
      <VenuePicker {...bind('venue')} />
    </Step>
  );
}
