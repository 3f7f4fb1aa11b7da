import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Marks an idea or a shoot that an assistant made. An idea's category names the assistant. */
const SourceMark = ({item: {source, category = 'From assistant'}, style}) =>
  source === 'assistant' && (
    <View style={[styles.mark, style]}>
      <Icon name="chatbubbles-outline" size={13} color="accentText" />
      <AppText
        variant="caption"
        color="accentText"
        numberOfLines={1}
        style={styles.text}>
        {category}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  text: {flexShrink: 1},
});

export default SourceMark;
