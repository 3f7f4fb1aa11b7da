import Constants from 'expo-constants';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {scaleSize, spacing} from '../constants/theme';
import {useAccount} from '../tools/api/account';
import {useBrand} from '../tools/api/brand';
import {useConnectionSummary} from '../tools/api/connections';
import {useCredits} from '../tools/api/credits';
import {formatCount} from '../tools/format';
import AppText from './common/AppText';
import BrandAvatar from './common/BrandAvatar';
import Button from './common/Button';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import SettingsTile from './Settings/SettingsTile';
import SignOutSheet from './Settings/SignOutSheet';

const describeCredits = credits => {
  if (!credits) {
    return 'Balance, history';
  }
  return credits.plan
    ? `Monthly · ${credits.totalCredits} left`
    : `${formatCount(credits.totalCredits, 'credit')} left`;
};

const Settings = ({navigation}) => {
  const brand = useBrand().data;
  const account = useAccount().data;
  const credits = useCredits().data;
  const connectionSummary = useConnectionSummary();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen isTab>
      <ScrollBody contentStyle={styles.content}>
        {brand && (
          <View style={styles.identity}>
            <BrandAvatar brand={brand} size={scaleSize(66)} />
            <AppText
              role="heading"
              variant="heading"
              isCentered
              style={styles.name}>
              {brand.name}
            </AppText>
            <AppText variant="detail" color="textMuted" numberOfLines={1}>
              {account?.email ?? ' '}
            </AppText>
          </View>
        )}
        <View style={styles.tileRow}>
          <SettingsTile
            icon="color-palette-outline"
            title="Brand"
            detail="Logo, colours, fonts"
            onPress={() => navigation.navigate('BrandSetup')}
          />
          <SettingsTile
            icon="link-outline"
            title="Connections"
            detail={connectionSummary.text}
            detailColor={connectionSummary.color}
            onPress={() => navigation.navigate('Connections')}
          />
        </View>
        <View style={styles.tileRow}>
          <SettingsTile
            icon="flash-outline"
            title="Plan and credits"
            detail={describeCredits(credits)}
            detailColor={credits?.totalCredits === 0 ? 'warning' : 'textMuted'}
            onPress={() => navigation.navigate('Plans')}
          />
          <SettingsTile
            icon="person-circle-outline"
            title="Account"
            detail="View or delete"
            onPress={() => navigation.navigate('Account')}
          />
        </View>
        <Button
          title="Sign out"
          icon="log-out-outline"
          variant="secondary"
          onPress={() => setIsSigningOut(true)}
        />
        <AppText variant="detail" color="textMuted" isCentered>
          {`Takelark ${Constants.expoConfig.version}`}
        </AppText>
      </ScrollBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  identity: {alignItems: 'center', paddingVertical: spacing.sm},
  name: {marginTop: spacing.sm},
  tileRow: {flexDirection: 'row', flexGrow: 1, gap: spacing.md, maxHeight: 184},
});

export default Settings;
