import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useServices} from '../../tools/ServicesContext';
import {useToast} from '../../tools/ToastContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import {useVideoDownload} from './useVideoDownload';

const SaveButtons = ({renderId, title}) => {
  const {videoSaver, links} = useServices();
  const {showToast} = useToast();
  const [isDenied, setIsDenied] = useState(false);
  const saveMutation = useVideoDownload({renderId, title}, async video => {
    await videoSaver.saveVideo(video);
    showToast('Saved to your photo library.');
  });
  const shareMutation = useVideoDownload(
    {renderId, title},
    videoSaver.shareVideo,
  );
  const isDownloading = saveMutation.isPending || shareMutation.isPending;

  const saveVideo = async () => {
    if (await videoSaver.requestPermission()) {
      saveMutation.mutate();
    } else {
      setIsDenied(true);
    }
  };
  const openSettings = () => {
    setIsDenied(false);
    links.openSettings();
  };

  return (
    <View style={styles.row}>
      <Button
        title="Save to device"
        icon="download-outline"
        variant="secondary"
        isDisabled={isDownloading}
        isLoading={saveMutation.isPending}
        onPress={saveVideo}
        style={styles.saveButton}
      />
      <Button
        title="Share"
        icon="share-outline"
        variant="secondary"
        isDisabled={isDownloading}
        isLoading={shareMutation.isPending}
        onPress={() => shareMutation.mutate()}
        style={styles.shareButton}
      />
      {isDenied && (
        <Sheet
          title="Allow saving to your library"
          onClose={() => setIsDenied(false)}>
          <AppText color="textSecondary">
            Takelark isn't allowed to add videos to your photo library. Allow it
            in Settings, or use Share instead.
          </AppText>
          <Button title="Open Settings" onPress={openSettings} />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  saveButton: {flex: 1, minWidth: 164},
  shareButton: {flex: 1},
});

export default SaveButtons;
