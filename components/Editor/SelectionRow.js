import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import IconButton from '../common/IconButton';

/** The controls of the selected zoom or b-roll, followed by its remove button. */
const SelectionRow = ({removeLabel, onRemove, children}) => (
  <View style={styles.row}>
    {children}
    <IconButton
      icon="trash-outline"
      label={removeLabel}
      size={22}
      color="danger"
      onPress={onRemove}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm},
});

export default SelectionRow;
