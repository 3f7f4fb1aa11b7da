import {render} from '@testing-library/react-native';
import {Camera} from 'expo-camera';
import {useKeepAwake} from 'expo-keep-awake';
import {createRef} from 'react';
import {Platform} from 'react-native';

import {camera} from '../tools/device/camera';

const mockCameraView = {
  props: null,
  recordAsync: jest.fn(async () => ({uri: 'file:///cache/take'})),
};

jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));
jest.mock('expo-file-system', () => ({Paths: {}}));
jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
  CameraView: ({ref, ...props}) => {
    ref.current = Object.assign(mockCameraView, {props});
    return null;
  },
}));

const renderViewfinder = () => {
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} facing="front" />);
  return ref.current;
};

test('the camera opens in 1080p video mode', () => {
  renderViewfinder();

  expect(mockCameraView.props).toMatchObject({
    mode: 'video',
    videoQuality: '1080p',
  });
});

test('the screen stays awake while the camera is open', () => {
  renderViewfinder();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('a take is recorded as H.264 within its limits', async () => {
  await renderViewfinder().recordTake({
    maxDurationSeconds: 60,
    maxSizeBytes: 1000,
  });

  expect(mockCameraView.recordAsync).toHaveBeenLastCalledWith({
    codec: 'avc1',
    maxDuration: 60,
    maxFileSize: 1000,
  });
});

test("a take has the MIME type of the platform's container", async () => {
  const {mime} = await renderViewfinder().recordTake({});

  expect(mime).toBe(
    {ios: 'video/quicktime', android: 'video/mp4'}[Platform.OS],
  );
});

test('each permission is reported separately', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({granted: true});
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({granted: false});

  expect(await camera.requestPermissions()).toEqual({
    hasCamera: true,
    hasMicrophone: false,
  });
});
