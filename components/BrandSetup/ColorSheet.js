import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {SUGGESTED_COLORS} from '../../constants/brandOptions';
import {spacing} from '../../constants/theme';
import {parseHexColor} from '../../tools/hexColor';
import Button from '../common/Button';
import FormTextField from '../common/FormTextField';
import Sheet from '../common/Sheet';
import Swatch from './Swatch';

const HEX_RULES = {
  validate: text =>
    parseHexColor(text) !== null ||
    `Enter a hex code like ${SUGGESTED_COLORS.Amber}.`,
};

const ColorSheet = ({color = '', onSave, onRemove, onClose}) => {
  const {control, handleSubmit, setValue} = useForm({
    defaultValues: {hex: color},
  });
  const selectedColor = parseHexColor(useWatch({control, name: 'hex'}));
  const submitColor = handleSubmit(() => onSave(selectedColor));
  return (
    <Sheet title={color ? 'Change colour' : 'Add a colour'} onClose={onClose}>
      <View style={styles.grid}>
        {Object.entries(SUGGESTED_COLORS).map(([name, hex]) => (
          <View key={name} style={styles.cell}>
            <Swatch
              role="radio"
              aria-checked={hex === selectedColor}
              label={name}
              color={hex}
              isSelected={hex === selectedColor}
              onPress={() => setValue('hex', hex, {shouldValidate: true})}
            />
          </View>
        ))}
      </View>
      <FormTextField
        control={control}
        name="hex"
        rules={HEX_RULES}
        label="Hex code"
        placeholder={SUGGESTED_COLORS.Amber}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitColor}
      />
      <Button title="Use colour" onPress={submitColor} />
      {onRemove && (
        <Button title="Remove colour" variant="danger" onPress={onRemove} />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  cell: {width: '16.6%', alignItems: 'center'},
});

export default ColorSheet;
