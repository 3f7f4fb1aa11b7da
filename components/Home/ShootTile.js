import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {
  describeShoot,
  getShootBadge,
  getShootTitle,
} from '../../tools/shoots/labels';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import ProgressBadge from '../common/ProgressBadge';
import ShootCover from './ShootCover';

const ShootTile = ({shoot, isGrid, onOpenMenu}) => {
  const navigation = useNavigation();
  const styles = isGrid ? gridStyles : listStyles;
  const title = getShootTitle(shoot);
  const badge = getShootBadge(shoot);
  const description = describeShoot(shoot);
  const progressBadge = <ProgressBadge {...badge} style={styles.badge} />;
  return (
    <View style={styles.cell}>
      <Touchable
        label={`${title}, ${badge.text}, ${description}`}
        onPress={() => navigation.navigate('ShootPlan', {shootId: shoot.id})}
        onLongPress={() => onOpenMenu(shoot)}
        style={styles.tile}>
        <ShootCover shoot={shoot} isGrid={isGrid}>
          {isGrid && progressBadge}
        </ShootCover>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText
            variant="detail"
            color="textMuted"
            isTabular
            numberOfLines={1}>
            {description}
          </AppText>
          {!isGrid && progressBadge}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${title}`}
        size={16}
        color="textSecondary"
        onPress={() => onOpenMenu(shoot)}
        style={styles.menuButton}
      />
    </View>
  );
};

const gridStyles = StyleSheet.create({
  cell: {width: '50%', padding: 6},
  tile: {gap: 6},
  text: {paddingRight: spacing.lg},
  badge: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
  menuButton: {
    position: 'absolute',
    right: 2,
    bottom: spacing.xs,
    alignItems: 'flex-end',
  },
});

const listStyles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: 6,
  },
  tile: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  badge: {marginTop: 6},
  menuButton: {marginRight: spacing.xs},
});

export default memo(ShootTile);
