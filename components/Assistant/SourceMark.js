import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Returns a text such as "From Claude", which an idea holds as its `category`. */
export const describeSource = ({category, assistantName}) =>
  category ?? `From ${assistantName}`;

/** Marks an idea or a shoot that an assistant made. */
const SourceMark = ({item, style}) =>
  item.source === 'assistant' && (
    <View style={[styles.mark, style]}>
      <Icon name="chatbubbles-outline" size={13} color="accentText" />
      <AppText
        variant="caption"
        color="accentText"
        numberOfLines={1}
        style={styles.text}>
        {describeSource(item)}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  text: {flexShrink: 1},
});

export default SourceMark;
