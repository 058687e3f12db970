import {Component} from 'react';
import {View} from 'react-native';

export const Marker = View;

export default class MapView extends Component {
  animateToRegion() {}
  fitToCoordinates() {}
  render() {
    return <View testID="native-map" {...this.props} />;
  }
}
