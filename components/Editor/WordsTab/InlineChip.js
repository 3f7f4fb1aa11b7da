import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../constants/theme';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import Touchable from '../../common/Touchable';

/** A button as high as a line of the transcript. */
const InlineChip = ({icon, text, isAccented, ...touchableProps}) => {
  const color = isAccented ? 'accentText' : 'textMuted';
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isAccented && styles.accented]}>
        {icon && <Icon name={icon} size={12} color={color} />}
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
    minHeight: sizes.touchTarget,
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
  accented: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
});

export default InlineChip;
