import {
  createNavigationContainerRef,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';

const config = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        RecordQueue: 'record',
        Ideas: 'ideas',
        Home: 'home',
        Calendar: 'calendar',
        Settings: 'settings',
      },
    },
    ShootPlan: 'shoots/:shootId',
    Recorder: {path: 'shoots/:shootId/recorder', parse: {shotIndex: Number}},
    TakeReview: 'shoots/:shootId/takes/:assetId',
    Editor: 'shoots/:shootId/editor',
    Export: 'shoots/:shootId/export',
    SchedulePost: 'schedule',
    Connections: 'connections',
    Plans: 'plans',
    CreditHistory: 'credits',
    BrandSetup: 'brand',
    Account: 'account',
  },
};

/** Puts the shoot's plan under a linked screen of that shoot, so that Back returns through it. */
const getLinkedState = (path, options) => {
  const state = getStateFromPath(path, options);
  const [tabsRoute, linkedRoute] = state?.routes ?? [];
  const shootId = linkedRoute?.params?.shootId;
  if (!shootId || linkedRoute.name === 'ShootPlan') {
    return state;
  }
  const planRoute = {name: 'ShootPlan', params: {shootId}};
  return {index: 2, routes: [tabsRoute, planRoute, linkedRoute]};
};

export const linking = {
  prefixes: ['takelark://'],
  config,
  getStateFromPath: getLinkedState,
};

export const navigationRef = createNavigationContainerRef();

const removeQuery = path => path.split('?')[0];

export const isPathOpen = path =>
  navigationRef.isReady() &&
  removeQuery(getPathFromState(navigationRef.getRootState(), config)) ===
    removeQuery(path);
