import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';

const ScrollBody = ({contentStyle, ...scrollProps}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentStyle]}
    {...scrollProps}
  />
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.lg, padding: spacing.lg},
});

export default ScrollBody;
