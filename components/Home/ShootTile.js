import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {
  describeShoot,
  getShootBadge,
  getShootTitle,
} from '../../tools/shoots/labels';
import SourceMark, {describeSource} from '../Assistant/SourceMark';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ProgressBadge from '../common/ProgressBadge';
import Touchable from '../common/Touchable';
import ShootCover from './ShootCover';

const ShootTile = ({shoot, isGrid, onOpenMenu}) => {
  const navigation = useNavigation();
  const styles = isGrid ? gridStyles : listStyles;
  const title = getShootTitle(shoot);
  const badge = getShootBadge(shoot);
  const description = describeShoot(shoot);
  const sourceLabel =
    shoot.source === 'assistant' ? `, ${describeSource(shoot)}` : '';
  const progressBadge = <ProgressBadge {...badge} style={styles.badge} />;
  return (
    <View style={styles.cell}>
      <Touchable
        label={`${title}, ${badge.text}, ${description}${sourceLabel}`}
        onPress={() => navigation.navigate('ShootPlan', {shootId: shoot.id})}
        onLongPress={() => onOpenMenu(shoot)}
        style={styles.tile}>
        <ShootCover shoot={shoot} isGrid={isGrid}>
          {isGrid && progressBadge}
        </ShootCover>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText
            variant="detail"
            color="textMuted"
            isTabular
            numberOfLines={1}>
            {description}
          </AppText>
          <SourceMark item={shoot} />
          {!isGrid && progressBadge}
        </View>
      </Touchable>
      <Touchable
        label={`Options for ${title}`}
        onPress={() => onOpenMenu(shoot)}
        style={[commonStyles.menuButton, styles.menuButton]}>
        <View style={[commonStyles.menuMark, styles.menuMark]}>
          <Icon name="ellipsis-vertical" size={16} />
        </View>
      </Touchable>
    </View>
  );
};

const commonStyles = StyleSheet.create({
  menuButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.sm,
  },
  menuMark: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

const gridStyles = StyleSheet.create({
  cell: {width: '50%', padding: 6},
  tile: {gap: 6},
  text: {gap: 1},
  badge: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
  menuButton: {position: 'absolute', top: 6, right: 6},
  menuMark: {borderRadius: radii.full, backgroundColor: colors.scrim},
});

const listStyles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: 6,
  },
  tile: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: 1},
  badge: {marginTop: 6},
  menuButton: {marginRight: spacing.xs},
});

export default memo(ShootTile);
