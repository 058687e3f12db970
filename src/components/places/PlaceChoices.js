import {chooseDevice} from '../../place/locate';
import {chooseFound} from '../../place/store';
import LocateAction from './LocateAction';
import PlaceSearch from './PlaceSearch';

// The postcode box and "Use my location", which set the user's place.
export default function PlaceChoices({onChosen}) {
  function choose(found) {
    chooseFound(found);
    onChosen?.();
  }
  return (
    <>
      <PlaceSearch onFound={choose} />
      <LocateAction locate={chooseDevice} onFix={onChosen} />
    </>
  );
}
