import * as Haptics from 'expo-haptics';
import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const findDayAt = (targets, x, y) => {
  'worklet';
  const target = targets.find(
    ({left, top, width, height}) =>
      x >= left && x < left + width && y >= top && y < top + height,
  );
  return target ? target.day : null;
};

const playHoverHaptic = () => Haptics.selectionAsync();

/** Drags an entry onto a day. Each day that takes drops adds its view to `dayByView`. */
export const useEntryDrag = onDrop => {
  const [draggedEntry, setDraggedEntry] = useState(null);
  const [dayByView] = useState(() => new Map());
  const targets = useSharedValue([]);
  const pointer = useSharedValue({x: 0, y: 0});
  const hoveredDay = useSharedValue(null);

  const startDrag = entry => {
    setDraggedEntry(entry);
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    let measuredTargets = [];
    dayByView.forEach((day, view) =>
      view.measure((_x, _y, width, height, left, top) => {
        measuredTargets = [...measuredTargets, {day, left, top, width, height}];
        targets.set(measuredTargets);
      }),
    );
  };

  const finishDrag = (entry, day) => {
    setDraggedEntry(null);
    if (day && day !== entry.day) {
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      onDrop(entry, day);
    }
  };

  const createGesture = entry => {
    const startEntryDrag = () => startDrag(entry);
    const finishEntryDrag = day => finishDrag(entry, day);
    return Gesture.Pan()
      .onStart(({absoluteX, absoluteY}) => {
        pointer.set({x: absoluteX, y: absoluteY});
        scheduleOnRN(startEntryDrag);
      })
      .onUpdate(({absoluteX, absoluteY}) => {
        pointer.set({x: absoluteX, y: absoluteY});
        const day = findDayAt(targets.get(), absoluteX, absoluteY);
        if (day && day !== hoveredDay.get()) {
          scheduleOnRN(playHoverHaptic);
        }
        hoveredDay.set(day);
      })
      .onEnd((_event, isReleased) => {
        scheduleOnRN(finishEntryDrag, isReleased ? hoveredDay.get() : null);
        hoveredDay.set(null);
        targets.set([]);
      });
  };

  return {draggedEntry, dayByView, pointer, hoveredDay, createGesture};
};
