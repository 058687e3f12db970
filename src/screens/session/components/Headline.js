import {distanceKm} from '../../../../rules/geo.js';
import Panel from '../../../components/Panel';
import SessionHero from '../../../components/sessions/SessionHero';
import {usePlace} from '../../../place/store';
import Code from './Code';

// The distance is worked out here, so that the session need not wait for a fix.
export default function Headline({session}) {
  const place = usePlace();
  const {checkInCode, status, venue} = session;
  return (
    <>
      <Panel felt>
        <SessionHero
          session={{...session, distanceKm: place && distanceKm(place, venue)}}
        />
      </Panel>
      {checkInCode && status !== 'finished' && <Code code={checkInCode} />}
    </>
  );
}
