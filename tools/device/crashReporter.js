import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

/** Starts Sentry with the release and the user id only. Without a `dsn` it sends nothing. */
export const startCrashReporter = dsn => {
  const {slug, version} = Constants.expoConfig;
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    release: `${slug}@${version}`,
    sendDefaultPii: false,
    // Breadcrumbs would carry signed URLs and the owner's text.
    maxBreadcrumbs: 0,
  });
  return {setUserId: id => Sentry.setUser(id ? {id} : null)};
};
