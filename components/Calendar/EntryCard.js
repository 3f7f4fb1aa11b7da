import {use} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {colors, spacing} from '../../constants/theme';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import {DragContext} from './DragContext';
import EntrySummary from './EntrySummary';

const LONG_PRESS_MS = 300;
// Below the distance at which the list starts to scroll.
const HANDLE_DRAG_DISTANCE = 4;

/**
 * Drags from its handle, or from anywhere after a long press. A tap on the handle calls `onMove`.
 * It takes no presses while `isMoving`, so that the release of a drag opens nothing.
 */
const EntryCard = ({entry, isInAgenda, isMoving, onOpen, onMove}) => {
  const {createGesture} = use(DragContext);
  const isMovable = !entry.post || entry.post.state === 'scheduled';
  const cardGesture = createGesture(entry)
    .activateAfterLongPress(LONG_PRESS_MS)
    .enabled(isMovable);
  const handleGesture = createGesture(entry).minDistance(HANDLE_DRAG_DISTANCE);
  return (
    <Card style={[styles.card, isMoving && styles.moving]}>
      <GestureDetector gesture={cardGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.content}>
          <Touchable onPress={isMoving ? undefined : onOpen}>
            <EntrySummary entry={entry} isInAgenda={isInAgenda} />
          </Touchable>
        </View>
      </GestureDetector>
      {isMovable && (
        <GestureDetector gesture={handleGesture}>
          <View collapsable={false} style={styles.handle}>
            <IconButton
              icon="reorder-two-outline"
              color="textMuted"
              label={`Move ${entry.title}`}
              onPress={isMoving ? undefined : onMove}
            />
          </View>
        </GestureDetector>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 0},
  moving: {borderStyle: 'dashed', borderColor: colors.accent},
  content: {flex: 1},
  handle: {marginLeft: -spacing.sm},
});

export default EntryCard;
