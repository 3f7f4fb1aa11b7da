import {StyleSheet, View} from 'react-native';

import AppText from '../common/AppText';

const FieldGroup = ({label, style, children}) => (
  <View style={[styles.group, style]}>
    <AppText variant="detailStrong" color="textSecondary">
      {label}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: {gap: 6},
});

export default FieldGroup;
