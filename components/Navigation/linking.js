import {
  createNavigationContainerRef,
  getPathFromState,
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
    Recorder: 'shoots/:shootId/recorder',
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

export const linking = {prefixes: ['takelark://'], config};

export const navigationRef = createNavigationContainerRef();

const removeQuery = path => path.split('?')[0];

export const isPathOpen = path =>
  removeQuery(getPathFromState(navigationRef.getRootState(), config)) ===
  removeQuery(path);
