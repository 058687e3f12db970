import './compatibility';
import {AppRegistry} from 'react-native';
import App from '../App';
import config from '../app.json';

AppRegistry.registerComponent(config.name, () => App);
AppRegistry.runApplication(config.name, {
  rootTag: document.getElementById('root'),
});
