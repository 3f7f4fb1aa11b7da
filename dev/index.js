// The development entry point: the app with its stand-ins.
import {registerRootComponent} from 'expo';
import Constants from 'expo-constants';
import {Platform} from 'react-native';

import App from '../App';
import {createSocketPush} from '../tools/api/socketPush';
import {createFakeBilling} from './billing';
import {addTestMessage} from './push';

const isBrowser = Platform.OS === 'web';

// Required on demand: each set throws on import on the other platform.
const {deviceServices} = isBrowser
  ? require('./browser/services')
  : require('../tools/device/services');

const getApiUrl = () => {
  if (isBrowser) {
    // Browser tests store the port of their own API.
    const port =
      localStorage.getItem('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;
    return `http://${window.location.hostname}:${port}`;
  }
  const [metroHost] = Constants.expoConfig.hostUri.split(':');
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
};

const apiUrl = getApiUrl();
const services = {
  ...deviceServices,
  apiUrl,
  billing: createFakeBilling(apiUrl),
  crashReporter: {setUserId: () => {}},
  push: addTestMessage(createSocketPush(apiUrl)),
};

// For the debugger's console and browser tests, as in `devServices.push.emitTestMessage()`.
globalThis.devServices = services;

registerRootComponent(() => <App services={services} />);
