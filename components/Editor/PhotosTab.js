import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import {useImport} from '../Import/useImport';
import {useEditor} from './EditorContext';
import Filmstrip from './Filmstrip';
import FramingControls from './FramingControls';
import PendingFootageHint from './PendingFootageHint';
import TabBody from './TabBody';
import {usePlayheadClipIndex} from './usePlayheadClipIndex';

const MOVES = [
  {offset: -1, title: 'Earlier', icon: 'arrow-back'},
  {offset: 1, title: 'Later', icon: 'arrow-forward'},
];

/** Orders and frames the photos of a recap. */
const PhotosTab = ({shoot, composition}) => {
  const {swapAssets} = useEditor();
  const {startImport, isImporting, importSheet} = useImport({
    shootId: shoot.id,
    role: 'broll',
    mediaTypes: ['images'],
  });
  const {clips} = composition;
  const clipIndex = usePlayheadClipIndex(composition);

  const swapWithClip = otherClip =>
    swapAssets([clips[clipIndex].asset.id, otherClip.asset.id]);

  return (
    <>
      <Filmstrip composition={composition} />
      <TabBody>
        <View style={styles.row}>
          <AppText variant="bodyStrong" isTabular style={styles.title}>
            Photo {clipIndex + 1} of {clips.length}
          </AppText>
          {MOVES.map(({offset, title, icon}) => (
            <Button
              key={title}
              title={title}
              icon={icon}
              variant="secondary"
              isCompact
              isDisabled={!clips[clipIndex + offset]}
              onPress={() => swapWithClip(clips[clipIndex + offset])}
            />
          ))}
        </View>
        <FramingControls clip={clips[clipIndex]} />
        <PendingFootageHint shoot={shoot} />
        <Button
          title="Add photos"
          icon="images-outline"
          variant="tonal"
          isCompact
          isLoading={isImporting}
          onPress={() => startImport()}
        />
      </TabBody>
      {importSheet}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});

export default PhotosTab;
