import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useCredits} from '../../tools/api/credits';
import AppText from '../common/AppText';
import FigureTile from '../common/FigureTile';

const BalanceTiles = () => {
  const credits = useCredits().data;
  if (!credits) {
    return null;
  }
  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        <FigureTile
          icon="star"
          value={credits.planCredits}
          label="Plan credits"
        />
        <FigureTile
          icon="flash"
          value={credits.packCredits}
          label="Pack credits"
        />
      </View>
      <AppText variant="detail" color="textMuted" isCentered>
        {'Plan credits are spent first.\nPack credits never expire.'}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  tiles: {flexDirection: 'row', gap: spacing.sm},
});

export default BalanceTiles;
