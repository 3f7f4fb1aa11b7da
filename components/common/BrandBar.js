import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {colors, fontFaces, radii, sizes, spacing} from '../../constants/theme';
import {useBrand} from '../../tools/api/brand';
import {useCredits} from '../../tools/api/credits';
import {formatCount} from '../../tools/format';
import AppText from './AppText';
import BrandAvatar from './BrandAvatar';
import Icon from './Icon';
import Touchable from './Touchable';

// A full stop after a short word, as in "St. Ives", ends no sentence.
const SENTENCE_END = /(?<=\S{4})\.(?:\s|$)|\n/;

const CreditBadge = () => {
  const navigation = useNavigation();
  const credits = useCredits().data;
  const text = credits
    ? formatCount(credits.totalCredits, 'credit')
    : 'Credits';
  return (
    <Touchable
      label={credits?.plan ? `${text}, monthly plan` : text}
      accessibilityHint="Opens plans and credits"
      onPress={() => navigation.navigate('Plans')}
      style={styles.badgeTarget}>
      <View style={styles.badge}>
        <Icon
          name={credits?.plan ? 'star' : 'flash'}
          size={13}
          color="accentText"
        />
        <AppText variant="detailStrong" color="accentText" isTabular>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
};

/** Heads the main tabs with the brand and the credit balance. */
const BrandBar = () => {
  const brand = useBrand().data;
  if (!brand) {
    return null;
  }
  const [tagline] = brand.description.split(SENTENCE_END);
  return (
    <View style={styles.bar}>
      <BrandAvatar brand={brand} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={1}>
          {brand.name}
        </AppText>
        {Boolean(tagline) && (
          <AppText
            variant="detail"
            color="textMuted"
            numberOfLines={1}
            style={styles.description}>
            {tagline}
          </AppText>
        )}
      </View>
      <CreditBadge />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  description: {fontFamily: fontFaces.italic},
  badgeTarget: {justifyContent: 'center', minHeight: sizes.touchTarget},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
});

export default BrandBar;
