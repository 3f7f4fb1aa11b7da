import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../constants/theme';
import AppText from './common/AppText';
import BrandBar from './common/BrandBar';
import Card from './common/Card';
import Icon from './common/Icon';
import Screen from './common/Screen';
import Touchable from './common/Touchable';
import ShootList from './Home/ShootList';
import {useShootStarter} from './Home/useShootStarter';

const EMPTY_STATE = {
  icon: 'videocam-outline',
  title: 'Nothing to record',
  message: 'Shoots that are waiting for a take appear here.',
};

const RecordQueue = () => {
  const {startShoot} = useShootStarter();
  const header = (
    <View style={styles.header}>
      <Touchable label="New shoot" onPress={startShoot}>
        <Card hasGradient style={styles.card}>
          <View style={styles.shutterRing}>
            <View style={styles.shutterDisc} />
          </View>
          <View style={styles.cardText}>
            <AppText variant="heading">New shoot</AppText>
            <AppText variant="detail" color="textSecondary">
              Bring your own script, or just talk.
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Card>
      </Touchable>
      <AppText role="heading" variant="label" color="textMuted">
        Waiting for a take
      </AppText>
    </View>
  );
  return (
    <Screen isTab>
      <BrandBar />
      <ShootList
        filter="to_record"
        layout="list"
        header={header}
        emptyState={EMPTY_STATE}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  cardText: {flex: 1},
  shutterRing: {
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.recording,
  },
  shutterDisc: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});

export default RecordQueue;
