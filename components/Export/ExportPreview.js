import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {formatFrames, FRAME_SIZE_LABEL} from '../../tools/editing/labels';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import Notice from '../common/Notice';
import TopBar from '../common/TopBar';
import PendingFootageHint from '../Editor/PendingFootageHint';
import Preview from '../Preview';
import {usePreviewPlayback} from '../Preview/usePreviewPlayback';
import ExportStatus from './ExportStatus';
import StartExportButton from './StartExportButton';

/** Plays the cut before its first export, or after a `failedRender`. */
const ExportPreview = ({shoot, brand, composition, exporter, failedRender}) => {
  const navigation = useNavigation();
  const {timeline, frameCount, exportDisabledReason} = composition;
  const playback = usePreviewPlayback(timeline);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const openEditor = () => navigation.popTo('Editor', {shootId: shoot.id});

  return (
    <>
      {!isFullScreen && (
        <TopBar title="Export">
          <Button
            title="Edit"
            icon="cut-outline"
            variant="secondary"
            isCompact
            onPress={openEditor}
          />
        </TopBar>
      )}
      <Preview
        playback={playback}
        timeline={timeline}
        assets={shoot.assets}
        brand={brand}
        isFullScreen={isFullScreen}
        onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
      />
      {!isFullScreen && (
        <ActionBar>
          {!failedRender && !exportDisabledReason && (
            <ExportStatus
              title="Ready to export"
              detail={`${formatFrames(frameCount)} · ${FRAME_SIZE_LABEL}`}
            />
          )}
          {failedRender && (
            <Notice
              title="The export didn't finish"
              message={`${failedRender.error} Your credits were refunded.`}
            />
          )}
          {Boolean(exportDisabledReason) && (
            <Notice color="warning" message={exportDisabledReason} />
          )}
          <PendingFootageHint shoot={shoot} />
          <StartExportButton
            exporter={exporter}
            title={failedRender ? 'Retry' : 'Export'}
            icon={failedRender ? 'refresh' : 'flash'}
            isDisabled={Boolean(exportDisabledReason)}
          />
        </ActionBar>
      )}
    </>
  );
};

export default ExportPreview;
