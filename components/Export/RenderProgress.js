import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {applyOpacity, colors} from '../../constants/theme';
import {useIsOnline} from '../../tools/connectivity';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import PortraitFrame from '../common/PortraitFrame';
import TopBar from '../common/TopBar';
import BlurredThumbnail from './BlurredThumbnail';
import ExportStatus from './ExportStatus';
import ProgressRing from './ProgressRing';

const RenderProgress = ({render, composition}) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <TopBar title="Export" />
      <PortraitFrame>
        <BlurredThumbnail composition={composition} />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ProgressRing label="Export progress" progress={render.progress} />
        </View>
      </PortraitFrame>
      <ExportStatus
        title={
          render.state === 'queued' ? 'Waiting to start' : 'Making your video'
        }
        detail={
          isOnline
            ? "You can leave. We'll tell you when it's ready."
            : "You're offline. The export carries on without you."
        }
      />
      <ActionBar>
        <Button
          title="Back to Home"
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
        />
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'center',
    alignItems: 'center',
    backgroundColor: applyOpacity(colors.background, 0.5),
  },
});

export default RenderProgress;
