import {fireEvent, render, screen} from '@testing-library/react-native';
import MapView from 'react-native-maps';
import * as device from '../../device/map';
import '../../i18n';
import ThemeProvider from '../../theme/ThemeProvider';
import VenueMap from './VenueMap';

jest.mock('../../device/map', () => ({
  __esModule: true,
  ...jest.requireActual('../../device/map'),
}));

const CENTRE = {lat: 60, lon: 10};
const HALL = {id: 'hall', name: 'North Hall', lat: 60.018, lon: 10};
const onVenue = jest.fn();
const onPin = jest.fn();

const map = props => (
  <ThemeProvider>
    <VenueMap
      centre={CENTRE}
      km={4}
      venues={[HALL]}
      onVenue={onVenue}
      onPin={onPin}
      {...props}
    />
  </ThemeProvider>
);
const pressAt = (latitude, longitude, action) => ({
  nativeEvent: {action, coordinate: {latitude, longitude}},
});

afterEach(() => jest.clearAllMocks());

describe('with a map', () => {
  test('a marker opens its venue and drops no pin', () => {
    render(map());
    const marker = screen.getByLabelText('North Hall');
    expect(marker.props.coordinate).toEqual({latitude: 60.018, longitude: 10});
    fireEvent.press(marker);
    fireEvent.press(
      screen.getByTestId('native-map'),
      pressAt(60.018, 10, 'marker-press'),
    );
    expect(onVenue).toHaveBeenCalledWith(HALL);
    expect(onPin).not.toHaveBeenCalled();
  });

  test('a tap drops the pin, and a drag moves it', () => {
    render(map({pin: CENTRE}));
    fireEvent.press(screen.getByTestId('native-map'), pressAt(60.1, 10.2));
    fireEvent(screen.getByTestId('pin'), 'dragEnd', pressAt(60.3, 10.4));
    expect(onPin.mock.calls).toEqual([
      [{lat: 60.1, lon: 10.2}],
      [{lat: 60.3, lon: 10.4}],
    ]);
  });

  test('it follows a new centre, and stays put for a new pin', () => {
    const animate = jest.spyOn(MapView.prototype, 'animateToRegion');
    render(map());
    screen.rerender(map({pin: HALL}));
    expect(animate).not.toHaveBeenCalled();
    screen.rerender(map({centre: {lat: 60, lon: 11}}));
    const [[region]] = animate.mock.calls;
    expect(region).toMatchObject({latitude: 60, longitude: 11});
    // At 60° a degree of longitude is half as long.
    expect(region.longitudeDelta).toBeCloseTo(region.latitudeDelta * 2);
  });
});

test('with no map to show it draws the plot, which takes a pin too', () => {
  const keyless = jest.replaceProperty(device, 'canShowMap', false);
  render(map());
  fireEvent(
    screen.getByLabelText('Venues by direction and distance'),
    'layout',
    {nativeEvent: {layout: {width: 344}}},
  );
  expect(screen.queryByTestId('native-map')).toBeNull();
  fireEvent.press(screen.getByLabelText('North Hall, 2 km north'));
  expect(onVenue).toHaveBeenCalledWith(HALL);

  screen
    .getByTestId('plot')
    .props.onResponderRelease({nativeEvent: {locationX: 172, locationY: 322}});
  expect(onPin.mock.calls[0][0].lat).toBeCloseTo(60 - 4 / 111.195, 4);
  keyless.restore();
});
