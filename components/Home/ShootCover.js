import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';

import {applyOpacity, colors, radii, spacing} from '../../constants/theme';
import {getImageSource} from '../../tools/api/assets';
import {getScriptLines} from '../../tools/shoots/script';
import {useThumbnailUri} from '../../tools/uploads/useThumbnailUri';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

export const GRID_COVER_STYLE = {aspectRatio: 7 / 8};
export const LIST_COVER_STYLE = {width: 64, height: 80};

const SHADE_COLORS = [0, 0.75].map(opacity =>
  applyOpacity(colors.background, opacity),
);

const useCoverUri = ({thumbnailUrl, assets = []}) =>
  useThumbnailUri({
    ...assets.find(asset => asset.localUri && !asset.isArchived),
    thumbnailUrl,
  });

const getCoverIcon = ({isRecap, script}) => {
  if (isRecap) {
    return 'images-outline';
  }
  return script ? 'document-text-outline' : 'videocam-outline';
};

/** The shoot's thumbnail. Until it has one, a grid tile shows the opening line. */
const ShootCover = ({shoot, isGrid, children}) => {
  const uri = useCoverUri(shoot);
  const [openingLine] = getScriptLines(shoot.script);
  return (
    <LinearGradient
      colors={colors.cardGradient}
      style={[styles.cover, isGrid ? GRID_COVER_STYLE : LIST_COVER_STYLE]}>
      {!uri && isGrid && openingLine ? (
        <AppText
          variant="bodyStrong"
          color="textSecondary"
          numberOfLines={4}
          style={styles.openingLine}>
          “{openingLine}”
        </AppText>
      ) : (
        <Icon
          name={getCoverIcon(shoot)}
          size={isGrid ? 32 : 22}
          color="accentBorder"
        />
      )}
      {uri && (
        <Image
          accessibilityLabel=""
          source={getImageSource(uri)}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri && isGrid && (
        <LinearGradient colors={SHADE_COLORS} style={styles.shade} />
      )}
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  openingLine: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
  },
  shade: {position: 'absolute', top: '55%', right: 0, bottom: 0, left: 0},
});

export default ShootCover;
