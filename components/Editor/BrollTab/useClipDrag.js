import {selectionAsync} from 'expo-haptics';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useEditor} from '../EditorContext';
import {convertPointsToFrames, snapToPlayhead} from '../Filmstrip/geometry';
import {TILE_SIZE} from './TrayClip';

// A clip released less than this far above the tray returns to it.
const MIN_DROP_HEIGHT = 40;

/** Drags a clip from the tray to the filmstrip, and calls `onDrop(assetId, frame)`. */
export const useClipDrag = ({frameCount, dropFrame, onDrop}) => {
  const {frameValue, pause} = useEditor().playback;
  const playheadX = useWindowDimensions().width / 2;
  const [draggedAssetId, setDraggedAssetId] = useState(null);
  // `x` is relative to the window, and `y` to the top of the tray's tiles.
  const pointer = useSharedValue({x: 0, y: 0});
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: pointer.get().x - TILE_SIZE / 2},
      {translateY: pointer.get().y - TILE_SIZE / 2},
    ],
  }));

  const startDrag = assetId => {
    selectionAsync();
    pause();
    setDraggedAssetId(assetId);
  };
  const finishDrag = (assetId, frame) => {
    setDraggedAssetId(null);
    if (frame !== null) {
      onDrop(assetId, frame);
    }
  };

  const createDragGesture = assetId =>
    Gesture.Pan()
      .activeOffsetY(-6)
      .onStart(() => {
        scheduleOnRN(startDrag, assetId);
      })
      .onUpdate(({absoluteX, y}) => {
        const playheadFrame = frameValue.get();
        const frame = snapToPlayhead(
          Math.round(playheadFrame) +
            convertPointsToFrames(absoluteX - playheadX),
          playheadFrame,
        );
        pointer.set({x: absoluteX, y});
        dropFrame.set(
          y < -MIN_DROP_HEIGHT ? Math.min(frame, frameCount) : null,
        );
      })
      .onEnd((_event, isSuccessful) => {
        scheduleOnRN(
          finishDrag,
          assetId,
          isSuccessful ? dropFrame.get() : null,
        );
        dropFrame.set(null);
      });

  return {draggedAssetId, dragStyle, createDragGesture};
};
