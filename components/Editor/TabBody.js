import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import ScrollBody from '../common/ScrollBody';

const TabBody = ({children}) => (
  <ScrollBody contentStyle={styles.content}>{children}</ScrollBody>
);

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm},
});

export default TabBody;
