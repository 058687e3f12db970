import {setFilters, useFilters} from '../../place/filters';

// {value, onChange} for sport tiles. One at most is chosen, and a second tap on
// it shows every sport again.
export default function useSportFilter() {
  const sport = useFilters(state => state.sport);
  return {
    value: sport ? [sport] : [],
    onChange: sports => setFilters({sport: sports.at(-1) ?? null}),
  };
}
