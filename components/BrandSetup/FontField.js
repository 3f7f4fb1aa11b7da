import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {BRAND_FONTS} from '../../constants/brandFonts';
import {radii, sizes, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';
import FieldGroup from './FieldGroup';

/** `faceKey` selects the face in BRAND_FONTS that shows each family's name. */
const FontField = ({control, name, label, faceKey}) => {
  const {value, onChange} = useController({control, name}).field;
  const [isOpen, setIsOpen] = useState(false);
  const getNameStyle = family => [
    styles.name,
    {fontFamily: BRAND_FONTS[family][faceKey]},
  ];
  const selectFamily = family => {
    onChange(family);
    setIsOpen(false);
  };
  return (
    <FieldGroup label={label} style={styles.field}>
      <Touchable label={`${label}, ${value}`} onPress={() => setIsOpen(true)}>
        <Card style={[styles.row, styles.input]}>
          <AppText numberOfLines={1} style={getNameStyle(value)}>
            {value}
          </AppText>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </Card>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup">
            {Object.keys(BRAND_FONTS).map(family => (
              <Touchable
                key={family}
                role="radio"
                aria-checked={family === value}
                onPress={() => selectFamily(family)}
                style={styles.row}>
                <AppText
                  variant="heading"
                  color={family === value ? 'accentText' : 'text'}
                  style={getNameStyle(family)}>
                  {family}
                </AppText>
                {family === value && (
                  <Icon name="checkmark" color="accentText" />
                )}
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  field: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', minHeight: sizes.control},
  input: {
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  // Each family needs its own line height.
  name: {flex: 1, lineHeight: undefined},
});

export default FontField;
