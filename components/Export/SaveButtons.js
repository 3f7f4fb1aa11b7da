import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {ApiError} from '../../tools/api/errors';
import {fetchRender} from '../../tools/api/renders';
import {getVideoFileName} from '../../tools/editing/labels';
import {useServices} from '../../tools/ServicesContext';
import {useApi} from '../../tools/SessionContext';
import {useToast} from '../../tools/ToastContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

const DEVICE_ERROR_MESSAGE =
  "The video didn't download. Check your connection and free space, then try again.";

const SaveButtons = ({renderId, title}) => {
  const api = useApi();
  const {videoSaver, links} = useServices();
  const {showToast} = useToast();
  const [isDenied, setIsDenied] = useState(false);

  const download = useMutation({
    mutationFn: async deliverVideo => {
      // The URL on the screen may have expired.
      const {videoUrl} = await fetchRender(api, renderId);
      await deliverVideo({url: videoUrl, fileName: getVideoFileName(title)});
    },
    onSuccess: (_result, deliverVideo) => {
      if (deliverVideo === videoSaver.saveVideo) {
        showToast('Saved to your photo library.');
      }
    },
    onError: error =>
      showToast(
        error instanceof ApiError ? error.message : DEVICE_ERROR_MESSAGE,
      ),
  });

  const saveVideo = async () => {
    if (await videoSaver.requestPermission()) {
      download.mutate(videoSaver.saveVideo);
    } else {
      setIsDenied(true);
    }
  };
  const openSettings = () => {
    setIsDenied(false);
    links.openSettings();
  };
  const getButtonProps = deliverVideo => ({
    variant: 'secondary',
    isDisabled: download.isPending,
    isLoading: download.isPending && download.variables === deliverVideo,
  });

  return (
    <View style={styles.row}>
      <Button
        title="Save to device"
        icon="download-outline"
        onPress={saveVideo}
        style={styles.saveButton}
        {...getButtonProps(videoSaver.saveVideo)}
      />
      <Button
        title="Share"
        icon="share-outline"
        onPress={() => download.mutate(videoSaver.shareVideo)}
        style={styles.shareButton}
        {...getButtonProps(videoSaver.shareVideo)}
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
