import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import constraints from '../../tools/api/generated/constraints.json';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ColorSheet from './ColorSheet';
import FieldGroup from './FieldGroup';
import Swatch from './Swatch';

const ColorsField = ({control}) => {
  const {value: brandColors, onChange} = useController({
    control,
    name: 'colors',
  }).field;
  const [editedIndex, setEditedIndex] = useState(null);
  const isRemovable =
    brandColors.length > 1 && editedIndex < brandColors.length;

  const replaceEditedColor = (...replacements) => {
    onChange([
      ...brandColors.slice(0, editedIndex),
      ...replacements,
      ...brandColors.slice(editedIndex + 1),
    ]);
    setEditedIndex(null);
  };

  return (
    <FieldGroup label="Colours">
      <View style={styles.swatches}>
        {brandColors.map((color, index) => (
          <Swatch
            key={index}
            label={`Colour ${index + 1}, ${color}`}
            color={color}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {brandColors.length < constraints.BrandRequest.colors.maxItems && (
          <Swatch
            label="Add a colour"
            onPress={() => setEditedIndex(brandColors.length)}>
            <Icon name="add" />
          </Swatch>
        )}
      </View>
      <AppText variant="detail" color="textMuted">
        The first colour highlights the spoken word.
      </AppText>
      {editedIndex !== null && (
        <ColorSheet
          color={brandColors[editedIndex]}
          onSave={replaceEditedColor}
          onRemove={isRemovable ? () => replaceEditedColor() : undefined}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', gap: spacing.md},
});

export default ColorsField;
