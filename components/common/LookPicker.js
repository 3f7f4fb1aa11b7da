import {StyleSheet, View} from 'react-native';

import {LOOKS} from '../../constants/looks';
import Chip from './Chip';

const LookPicker = ({lookId, onChange}) => (
  <View role="radiogroup" aria-label="Look" style={styles.row}>
    {LOOKS.map(({id, title}) => (
      <Chip
        key={id}
        title={title}
        isSelected={id === lookId}
        onPress={() => onChange(id)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
});

export default LookPicker;
