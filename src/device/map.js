import {Platform} from 'react-native';
import NativeMapView, {Marker as NativeMarker} from 'react-native-maps';
import config from '../../app.json';

// Mounting a map on Android with no key crashes the app. iOS uses Apple Maps.
export const canShowMap =
  Platform.OS !== 'android' || Boolean(config.googleMapsKey);

export const MapView = canShowMap ? NativeMapView : null;
export const Marker = canShowMap ? NativeMarker : null;
