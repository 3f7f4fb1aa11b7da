import {Camera, CameraView} from 'expo-camera';
import {Paths} from 'expo-file-system';
import {useKeepAwake} from 'expo-keep-awake';
import {useImperativeHandle, useRef} from 'react';
import {Platform} from 'react-native';

import {RECORDING_BITS_PER_SECOND} from '../recording/limits';

/** Its ref has `recordTake`, which resolves with {uri, mime} when recording ends, and `stopTake`. */
const Viewfinder = ({ref, facing, onReady, onError, style}) => {
  const cameraRef = useRef(null);
  useKeepAwake();
  useImperativeHandle(ref, () => ({
    recordTake: async ({maxDurationSeconds, maxSizeBytes}) => {
      const {uri} = await cameraRef.current.recordAsync({
        // iOS ignores videoBitrate unless a codec is set.
        codec: 'avc1',
        maxDuration: maxDurationSeconds,
        maxFileSize: maxSizeBytes,
      });
      return {
        uri,
        mime: Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4',
      };
    },
    stopTake: () => cameraRef.current.stopRecording(),
  }));
  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      facing={facing}
      videoQuality="1080p"
      videoBitrate={RECORDING_BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
};

// Both permissions are needed first: without the microphone, iOS records a silent take.
export const camera = {
  Viewfinder,
  requestPermissions: async () => ({
    hasCamera: (await Camera.requestCameraPermissionsAsync()).granted,
    hasMicrophone: (await Camera.requestMicrophonePermissionsAsync()).granted,
  }),
  getPermissions: async () => ({
    hasCamera: (await Camera.getCameraPermissionsAsync()).granted,
    hasMicrophone: (await Camera.getMicrophonePermissionsAsync()).granted,
  }),
  getAvailableBytes: async () => Paths.availableDiskSpace,
};
