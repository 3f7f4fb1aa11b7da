import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Touchable from '../common/Touchable';

/** One way to start a video. `children` draw its symbol. */
const StartCard = ({title, message, children, ...touchableProps}) => (
  <Touchable label={title} style={styles.target} {...touchableProps}>
    <Card hasGradient style={styles.card}>
      {children}
      <View>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  target: {flex: 1},
  card: {flexGrow: 1, gap: spacing.md, padding: spacing.md},
});

export default StartCard;
