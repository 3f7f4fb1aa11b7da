// The release entry point: the app with its real services.
import {registerRootComponent} from 'expo';

import App from './App';
import {createSocketPush} from './tools/api/socketPush';
import {billing} from './tools/device/billing';
import {startCrashReporter} from './tools/device/crashReporter';
import {deviceServices} from './tools/device/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const services = {
  ...deviceServices,
  apiUrl,
  billing,
  crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  push: createSocketPush(apiUrl),
};

registerRootComponent(() => <App services={services} />);
