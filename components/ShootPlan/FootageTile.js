import {StyleSheet, View} from 'react-native';

import {applyOpacity, colors, radii, spacing} from '../../constants/theme';
import {formatDuration} from '../../tools/format';
import {getAssetBadge} from '../../tools/shoots/labels';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ProgressBadge from '../common/ProgressBadge';
import Touchable from '../common/Touchable';
import AssetThumbnail from './AssetThumbnail';

export const TILE_ASPECT_RATIO = 4 / 5;

const FootageTile = ({asset, name, onPress, onRetry}) => {
  const badge = getAssetBadge(asset);
  const isDimmed = !['processing', 'ready'].includes(asset.status);
  const hasDuration = asset.kind !== 'photo' && asset.durationMs !== null;
  return (
    <View>
      <Touchable
        label={badge ? `${name}, ${badge.text}` : name}
        onPress={onPress}>
        <AssetThumbnail asset={asset} style={styles.thumbnail}>
          {isDimmed && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
          {badge && <ProgressBadge {...badge} style={styles.badge} />}
          {hasDuration && badge?.progress === undefined && (
            <View style={styles.duration}>
              <AppText variant="caption" isTabular>
                {formatDuration(asset.durationMs)}
              </AppText>
            </View>
          )}
        </AssetThumbnail>
        <AppText variant="detailStrong" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      </Touchable>
      {asset.status === 'failed' && asset.isRetryable && (
        <Button
          title="Retry"
          label={`Retry ${name}`}
          variant="tonal"
          isCompact
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: {aspectRatio: TILE_ASPECT_RATIO},
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: 2,
    bottom: spacing.sm,
    left: spacing.xs,
    justifyContent: 'space-between',
  },
  scrim: {backgroundColor: applyOpacity(colors.background, 0.5)},
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  name: {marginTop: spacing.xs},
  retryButton: {position: 'absolute', top: '34%', alignSelf: 'center'},
});

export default FootageTile;
