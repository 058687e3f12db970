import {canShowMap} from '../../device/map';
import Plot from './Plot';
import StreetMap from './StreetMap';

// Numbered `venues` within about `km` of `centre`. A tap on one calls
// `onVenue(venue)`, and a tap elsewhere `onPin({lat, lon})`.
export default function VenueMap(props) {
  const {lat, lon} = props.centre;
  return canShowMap ? (
    <StreetMap {...props} />
  ) : (
    <Plot key={`${lat} ${lon}`} {...props} />
  );
}
