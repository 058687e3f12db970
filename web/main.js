import './compatibility';
import {AppRegistry} from 'react-native';
import App from '../App';
import config from '../app.json';

AppRegistry.registerComponent(config.name, () => App);
AppRegistry.runApplication(config.name, {
  rootTag: document.getElementById('root'),
});

// Over plain HTTP there is no service worker, and the app runs without one.
navigator.serviceWorker
  ?.register('/sw.js')
  .catch(error => console.warn('The app cannot start offline.', error));
