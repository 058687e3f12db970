import useSessionPages from '../useSessionPages';
import NoSessions from './NoSessions';

// The list's answer is the one that knows how far to widen.
export default function NoVenues() {
  const {query} = useSessionPages();
  return <NoSessions widenToKm={query.data?.pages[0].widenToKm} />;
}
