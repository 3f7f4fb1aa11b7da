import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../../constants/theme';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import Touchable from '../../common/Touchable';
import {LINE_HEIGHT} from './Word';

/** A pause or an attempt, between the words of a sentence. */
const InlineChip = ({icon, text, isKept, ...touchableProps}) => {
  const color = isKept ? 'accentText' : 'textMuted';
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isKept && styles.kept]}>
        <Icon name={icon} size={12} color={color} />
        <AppText variant="caption" color={color} isTabular>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: LINE_HEIGHT,
    paddingHorizontal: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  kept: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
});

export default InlineChip;
