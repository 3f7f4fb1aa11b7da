import * as Clipboard from 'expo-clipboard';
import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useToast} from '../../tools/ToastContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** Shows `value`, and copies it on a tap. */
const CopyField = ({name, value, textVariant, textStyle}) => {
  const {showToast} = useToast();
  const copyValue = async () => {
    await Clipboard.setStringAsync(value);
    showToast(`${name} copied`);
  };
  return (
    <Touchable
      label={`Copy ${name.toLowerCase()} ${value}`}
      onPress={copyValue}
      style={styles.field}>
      <AppText variant={textVariant} style={[styles.value, textStyle]}>
        {value}
      </AppText>
      <Icon name="copy-outline" color="accentText" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  value: {flex: 1},
});

export default CopyField;
