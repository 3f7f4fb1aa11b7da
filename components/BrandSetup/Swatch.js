import {StyleSheet} from 'react-native';

import {colors, radii, sizes} from '../../constants/theme';
import Touchable from '../common/Touchable';

/** Without a `color` it is a dashed ring around its children. */
const Swatch = ({color, isSelected, ...touchableProps}) => (
  <Touchable
    style={[
      styles.swatch,
      color ? {backgroundColor: color} : styles.empty,
      isSelected && styles.selected,
    ]}
    {...touchableProps}
  />
);

const styles = StyleSheet.create({
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  empty: {borderStyle: 'dashed', borderColor: colors.textMuted},
  selected: {
    outlineWidth: 2,
    outlineOffset: 2,
    outlineStyle: 'solid',
    outlineColor: colors.text,
  },
});

export default Swatch;
