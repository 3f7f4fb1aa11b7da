import {useNavigation} from '@react-navigation/native';
import {differenceInCalendarDays, format, parseISO} from 'date-fns';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useSuggestion} from '../../tools/api/posts';
import {getShootTitle} from '../../tools/shoots/labels';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import IdeaDetailsSheet from './IdeaDetailsSheet';

const formatUpcomingDay = day => {
  const date = parseISO(day);
  const dayCount = differenceInCalendarDays(date, new Date());
  return (
    ['Today', 'Tomorrow'][dayCount] ??
    format(date, dayCount < 7 ? 'EEEE' : 'd MMM')
  );
};

/** Suggests a finished video to schedule or an idea to film. Without either, it shows nothing. */
const PostNextCard = ({style}) => {
  const navigation = useNavigation();
  const {render, idea, freeDate} = useSuggestion().data ?? {};
  const [openIdea, setOpenIdea] = useState(null);

  const openSuggestion = () => {
    if (render) {
      navigation.navigate('SchedulePost', {
        renderId: render.id,
      });
    } else {
      setOpenIdea(idea);
    }
  };

  return (
    <>
      {Boolean(render || idea) && (
        <Touchable onPress={openSuggestion} style={style}>
          <Card hasGradient style={styles.card}>
            <Icon name="sparkles" color="accentText" />
            <View style={styles.text}>
              <AppText variant="label" color="accentText" numberOfLines={1}>
                Post next · {formatUpcomingDay(idea?.plannedDate ?? freeDate)}
              </AppText>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {render ? getShootTitle(render) : idea.title}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Card>
        </Touchable>
      )}
      {openIdea && (
        <IdeaDetailsSheet
          idea={openIdea}
          suggestedDay={freeDate}
          onClose={() => setOpenIdea(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1, gap: 2},
});

export default PostNextCard;
