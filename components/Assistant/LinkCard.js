import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {formatAge} from '../../tools/shoots/labels';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';

const describeLastUse = ({createdAt, lastUsedAt}) =>
  lastUsedAt
    ? `Last used ${formatAge(new Date(lastUsedAt), new Date())}`
    : `Connected ${formatAge(new Date(createdAt), new Date())}`;

const LinkCard = ({link, onRevoke}) => (
  <Card style={styles.card}>
    <Icon
      name={
        link.client === 'desktop' ? 'desktop-outline' : 'chatbubbles-outline'
      }
      size={24}
    />
    <View accessible style={styles.text}>
      <AppText variant="bodyStrong">{link.name}</AppText>
      <AppText variant="detail" color="textMuted">
        {describeLastUse(link)}
      </AppText>
    </View>
    <Button
      title="Revoke"
      label={`Revoke ${link.name}`}
      variant="danger"
      isCompact
      onPress={onRevoke}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});

export default LinkCard;
