import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

const MIME = 'video/webm';
const UNPROCESSED_AUDIO = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};
const VIDEO_STYLE = {width: '100%', height: '100%', objectFit: 'cover'};

const openStream = facing =>
  navigator.mediaDevices.getUserMedia({
    audio: UNPROCESSED_AUDIO,
    video: {
      facingMode: facing === 'back' ? 'environment' : 'user',
      height: 1920,
      aspectRatio: 9 / 16,
    },
  });

const closeStream = stream =>
  stream?.getTracks().forEach(track => track.stop());

const Viewfinder = ({ref, facing, onReady, onError, style}) => {
  const videoRef = useRef(null);
  const recorderRef = useRef(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    const streamPromise = openStream(facing).then(
      stream => {
        video.srcObject = stream;
      },
      error => reportError(error),
    );
    return () => {
      streamPromise.then(() => closeStream(video.srcObject));
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    recordTake: () =>
      new Promise((resolve, reject) => {
        const recorder = new MediaRecorder(videoRef.current.srcObject, {
          mimeType: MIME,
        });
        recorder.ondataavailable = ({data}) =>
          resolve({uri: URL.createObjectURL(data), mime: MIME});
        recorder.onerror = ({error}) => reject(error);
        recorder.start();
        recorderRef.current = recorder;
      }),
    stopTake: () => recorderRef.current.stop(),
  }));

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        onPlaying={onReady}
        style={VIDEO_STYLE}
      />
    </View>
  );
};

const requestPermissions = async () => {
  const stream = await openStream('front').catch(() => null);
  closeStream(stream);
  return {hasCamera: stream !== null, hasMicrophone: stream !== null};
};

export const camera = {
  Viewfinder,
  requestPermissions,
  getPermissions: requestPermissions,
  getAvailableBytes: async () => {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },
};
