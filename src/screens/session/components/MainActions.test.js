import {NavigationContainer} from '@react-navigation/native';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, render, screen} from '@testing-library/react-native';
import '../../../i18n';
import ThemeProvider from '../../../theme/ThemeProvider';
import MainActions from './MainActions';

// Tuesday evening in Los Angeles, which is Wednesday in UTC.
const SESSION = {
  id: 'session-1',
  startsAt: '2027-03-03T03:00:00.000Z',
  local: {date: '2027-03-02', start: '19:00'},
  status: 'upcoming',
  myRole: 'player',
  myState: null,
};

const show = fields =>
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ThemeProvider>
        <NavigationContainer>
          <MainActions session={{...SESSION, ...fields}} />
        </NavigationContainer>
      </ThemeProvider>
    </QueryClientProvider>,
  );

beforeEach(() =>
  jest.useFakeTimers({now: Date.parse(SESSION.startsAt) - 61 * 60 * 1000}),
);

test('Check in becomes enabled 60 minutes before the start, told on the venue’s clock', () => {
  show({myState: 'joined'});
  expect(screen.getByText('Check-in opens at 18:00.')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(55000));
  expect(screen.getByRole('button', {name: 'Check in'})).toBeDisabled();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.getByRole('button', {name: 'Check in'})).toBeEnabled();
});

test.each([
  [{}, ['Join']],
  [{myState: 'left'}, ['Join']],
  [{full: true}, ['Follow']],
  [{closed: true, following: true}, ['Stop following']],
  [{closed: true, myState: 'joined'}, ['Leave', 'Check in']],
  [{myState: 'away'}, ['Leave', 'Open the board']],
  [{myRole: 'host'}, ['Join', 'Open the board']],
  [{myRole: 'host', closed: true}, ['Open the board']],
  [{status: 'finished', full: true}, ['See the results']],
])('%j offers %j', (fields, labels) => {
  show(fields);
  expect(
    screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel),
  ).toEqual(labels);
});
