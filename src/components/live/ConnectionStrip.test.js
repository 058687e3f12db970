import i18next from '../../i18n';
import {act, render, screen} from '@testing-library/react-native';
import {LiveBoardProvider, boardNow} from '../../sync';
import ConnectionStrip from './ConnectionStrip';

const BOARD = {};

function show(changes, viewer = {isBoard: true}) {
  const status = {connection: 'online', pending: 0, progress: null, ...changes};
  const client = {
    subscribe: () => () => {},
    getBoard: () => BOARD,
    getViewer: () => viewer,
    getStatus: () => status,
  };
  render(
    <LiveBoardProvider client={client}>
      <ConnectionStrip />
    </LiveBoardProvider>,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  i18next.changeLanguage('en');
});

test('a tap that is on its way shows nothing', () => {
  show({pending: 1});
  expect(screen.toJSON()).toBeNull();
});

test('connecting shows only when it is slow', () => {
  show({connection: 'connecting', pending: 3});
  expect(screen.toJSON()).toBeNull();
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.getByText('Connecting · 3 pending')).toBeTruthy();
});

test('a backlog counts down as it is sent', () => {
  show({progress: {sent: 40, total: 300}});
  expect(screen.getByText('Sending · 260 pending')).toBeTruthy();
});

test("an offline phone gives its board's age, in its own language", () => {
  i18next.changeLanguage('pt');
  const lastHeardAt = boardNow() - 7 * 60000;
  show({connection: 'offline', lastHeardAt}, {isBoard: false});
  expect(screen.getByText('Sem ligação')).toBeTruthy();
  expect(screen.getByText(/como estava há 7 min/)).toBeTruthy();
});
