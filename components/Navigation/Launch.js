import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors} from '../../constants/theme';
import ErrorState from '../common/ErrorState';
import Screen from '../common/Screen';

/** Shown until `brandQuery` tells whether the account has a brand. */
const Launch = ({brandQuery}) => {
  // A brand restored from the phone needs no request, and the splash covers that wait.
  useEffect(() => {
    if (brandQuery.isFetching) {
      SplashScreen.hide();
    }
  }, [brandQuery.isFetching]);

  return (
    <Screen hasGlow>
      {brandQuery.isError ? (
        <ErrorState query={brandQuery} />
      ) : (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.accentText}
          style={styles.spinner}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  spinner: {flex: 1},
});

export default Launch;
