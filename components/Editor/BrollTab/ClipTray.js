import {Image} from 'expo-image';
import {FlatList, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {colors, spacing} from '../../../constants/theme';
import {isAssetInUse} from '../../../tools/editing/footageStatus';
import {getThumbnailSource} from '../../../tools/editing/imageSources';
import AppText from '../../common/AppText';
import IconButton from '../../common/IconButton';
import {useIsShortWindow} from '../../common/useIsShortWindow';
import {useImport} from '../../Import/useImport';
import {useEditor} from '../EditorContext';
import TrayClip, {tileStyle} from './TrayClip';
import {useClipDrag} from './useClipDrag';

/** The shoot's b-roll. A drag or a tap calls `onAdd(assetId, startFrame)`. */
const ClipTray = ({shoot, frameCount, dropFrame, onAdd}) => {
  const {playback} = useEditor();
  const isShortWindow = useIsShortWindow();
  const {startImport, isImporting, importSheet} = useImport({
    shootId: shoot.id,
    role: 'broll',
  });
  const {draggedAssetId, dragStyle, createDragGesture} = useClipDrag({
    frameCount,
    dropFrame,
    onDrop: onAdd,
  });
  const assets = shoot.assets.filter(
    asset => asset.role === 'broll' && isAssetInUse(asset),
  );
  const draggedAsset = assets.find(asset => asset.id === draggedAssetId);

  const renderClip = ({item}) => (
    <TrayClip
      asset={item}
      dragGesture={createDragGesture(item.id)}
      onPress={() => onAdd(item.id, playback.getState().frame)}
    />
  );

  return (
    <View style={styles.tray}>
      {!isShortWindow && (
        <AppText
          variant="detailStrong"
          color="textMuted"
          numberOfLines={1}
          style={styles.title}>
          {assets.length > 0
            ? 'Drag a clip onto the timeline, or tap it'
            : 'Add videos or photos from your library'}
        </AppText>
      )}
      <View>
        <FlatList
          horizontal
          // Newest first, so that an import appears beside its button.
          data={[...assets].reverse()}
          renderItem={renderClip}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.clips}
          ListHeaderComponent={
            <IconButton
              icon="add"
              label="Import b-roll"
              isDisabled={isImporting}
              onPress={() => startImport()}
              style={[tileStyle, styles.importButton]}
            />
          }
        />
        {draggedAsset && (
          <Animated.View style={[tileStyle, styles.draggedClip, dragStyle]}>
            <Image
              accessibilityLabel=""
              source={getThumbnailSource(draggedAsset)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
      </View>
      {importSheet}
    </View>
  );
};

const styles = StyleSheet.create({
  tray: {flex: 1, justifyContent: 'center', gap: 6, maxHeight: 130},
  title: {paddingHorizontal: spacing.lg},
  clips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  importButton: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.transparent,
  },
  draggedClip: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
});

export default ClipTray;
