import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AddToCalendarButton from '../Calendar/AddToCalendarButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import MakeShootButton from './MakeShootButton';

const IdeaCard = ({idea, onOpenMenu}) => (
  <Card testID="idea-card" style={styles.card}>
    <AppText
      variant="label"
      color="accentText"
      numberOfLines={1}
      style={styles.category}>
      {idea.category}
    </AppText>
    <AppText role="heading" variant="heading">
      {idea.title}
    </AppText>
    {Boolean(idea.summary) && (
      <AppText color="textSecondary">{idea.summary}</AppText>
    )}
    {/* The key resets the buttons when the list recycles this card for another idea. */}
    <View key={idea.id} style={styles.actions}>
      <MakeShootButton idea={idea} style={styles.action} />
      <AddToCalendarButton idea={idea} style={styles.action} />
    </View>
    <IconButton
      icon="ellipsis-horizontal"
      label={`Options for ${idea.title}`}
      size={20}
      color="textMuted"
      onPress={() => onOpenMenu(idea)}
      style={styles.menuButton}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.xs, marginBottom: spacing.md, padding: 14},
  category: {marginRight: spacing.xxl},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: {flexGrow: 1, paddingHorizontal: 6},
  menuButton: {position: 'absolute', top: 0, right: 2},
});

export default memo(IdeaCard);
