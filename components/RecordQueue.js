import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../constants/theme';
import {useNewShoot} from '../tools/shoots/useNewShoot';
import AppText from './common/AppText';
import BrandBar from './common/BrandBar';
import Icon from './common/Icon';
import Screen from './common/Screen';
import ShootList from './Home/ShootList';
import {useImport} from './Import/useImport';
import StartCard from './RecordQueue/StartCard';

const EMPTY_STATE = {
  icon: 'videocam-outline',
  title: 'Nothing to record',
  message: 'Pick an idea to get your next script.',
};

const RecordQueue = ({navigation}) => {
  const createShoot = useNewShoot();
  const {startImport, isImporting, importSheet} = useImport({
    mediaTypes: ['images'],
  });

  const openPlan = shootId => navigation.navigate('ShootPlan', {shootId});
  const startRecap = () => {
    const shootId = createShoot({isRecap: true});
    startImport({shootId, onImported: () => openPlan(shootId)});
  };

  const header = (
    <View style={styles.header}>
      <View style={styles.cards}>
        <StartCard
          title="New shoot"
          message="Script it, or just talk"
          onPress={() => openPlan(createShoot())}>
          <View style={[styles.ring, styles.shutterRing]}>
            <View style={styles.shutterDisc} />
          </View>
        </StartCard>
        <StartCard
          title="Photo recap"
          message="A video from photos"
          isDisabled={isImporting}
          onPress={startRecap}>
          <View style={styles.ring}>
            {isImporting ? (
              <ActivityIndicator aria-hidden color={colors.accentText} />
            ) : (
              <Icon name="images-outline" color="accentText" />
            )}
          </View>
        </StartCard>
      </View>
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
      {importSheet}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  cards: {flexDirection: 'row', gap: spacing.md},
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  shutterRing: {borderWidth: 3, borderColor: colors.recording},
  shutterDisc: {
    width: 32,
    height: 32,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});

export default RecordQueue;
