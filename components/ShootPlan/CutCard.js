import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import ShootCover from '../Home/ShootCover';

const describeCut = ({status, isRecap, assets}) => {
  if (status === 'ready') {
    return {
      title: 'Ready to post',
      message: 'Save your video, or schedule it.',
      screenName: 'Export',
    };
  }
  if (status === 'rendering') {
    return {
      title: 'Almost ready',
      message: 'The export continues if you leave.',
      screenName: 'Export',
    };
  }
  const hasSpeech = assets.some(
    asset => asset.isUsable && asset.speechState === 'found',
  );
  return {
    title: `Your ${isRecap ? 'recap' : 'cut'} is ready`,
    message: hasSpeech
      ? 'Watch it, and tap any word to cut it.'
      : 'Watch it, add text, or export it.',
    screenName: 'Editor',
  };
};

const CutCard = ({shoot}) => {
  const navigation = useNavigation();
  const {title, message, screenName} = describeCut(shoot);
  return (
    <Touchable
      label={title}
      accessibilityHint={message}
      onPress={() => navigation.navigate(screenName, {shootId: shoot.id})}
      style={styles.target}>
      <Card hasGradient style={styles.card}>
        <ShootCover shoot={shoot}>
          <View style={styles.playMark}>
            <Icon name="play" size={12} />
          </View>
        </ShootCover>
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {message}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {marginHorizontal: spacing.lg, marginTop: spacing.md},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  playMark: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  text: {flex: 1, gap: 2},
});

export default CutCard;
