import {useState} from 'react';

import {useServices} from '../tools/ServicesContext';
import {useShoot} from '../tools/shoots/useShoot';
import {getCapacityError} from '../tools/uploads/limits';
import EmptyState from './common/EmptyState';
import ErrorState from './common/ErrorState';
import Screen from './common/Screen';
import TopBar from './common/TopBar';
import CaptureView from './Recorder/CaptureView';
import {useCameraAccess} from './Recorder/useCameraAccess';

const listDeniedDevices = ({hasCamera, hasMicrophone}) =>
  [!hasCamera && 'camera', !hasMicrophone && 'microphone'].filter(Boolean);

const MessageScreen = ({children}) => (
  <Screen>
    <TopBar isModal />
    {children}
  </Screen>
);

const Recorder = ({navigation, route}) => {
  const {shootId, shotIndex, role = 'main'} = route.params;
  const {links} = useServices();
  const {shoot, query} = useShoot(shootId);
  // The take that is being saved must not count against the shoot's capacity.
  const [initialAssets] = useState(shoot?.assets ?? []);
  const access = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (!shoot || !access) {
    return (
      <MessageScreen>
        {!shoot && query.isError && <ErrorState query={query} />}
      </MessageScreen>
    );
  }
  const deniedDevices = listDeniedDevices(access);
  if (deniedDevices.length > 0) {
    return (
      <MessageScreen>
        <EmptyState
          icon={access.hasCamera ? 'mic-off-outline' : 'videocam-off-outline'}
          title={`Allow the ${deniedDevices.join(' and ')}`}
          message="Takelark needs the camera and the microphone to record you with sound. You can turn them on in Settings."
          action={{
            title: 'Open Settings',
            icon: 'settings-outline',
            onPress: links.openSettings,
          }}
        />
      </MessageScreen>
    );
  }
  const capacityError = getCapacityError([...initialAssets, {role}]);
  if (capacityError) {
    return (
      <MessageScreen>
        <EmptyState
          icon="film-outline"
          title="This shoot is full"
          message={capacityError}
          action={{
            title: 'Back to the plan',
            onPress: () => navigation.goBack(),
          }}
        />
      </MessageScreen>
    );
  }
  if (hasCameraFailed) {
    return (
      <MessageScreen>
        <EmptyState
          icon="videocam-off-outline"
          title="The camera didn't start"
          message="Close any other app that is using it."
          action={{
            title: 'Retry',
            icon: 'refresh',
            onPress: () => setHasCameraFailed(false),
          }}
        />
      </MessageScreen>
    );
  }
  return (
    <CaptureView
      shoot={shoot}
      role={role}
      shotIndex={shotIndex}
      limits={access.limits}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
};

export default Recorder;
