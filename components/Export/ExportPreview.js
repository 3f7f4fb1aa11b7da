import {useNavigation} from '@react-navigation/native';

import {formatFrames, FRAME_SIZE_LABEL} from '../../tools/editing/labels';
import ActionBar from '../common/ActionBar';
import Notice from '../common/Notice';
import TopBar from '../common/TopBar';
import PendingFootageHint from '../Editor/PendingFootageHint';
import PreviewLayout from '../Editor/PreviewLayout';
import TopBarButton from '../Editor/TopBarButton';
import ExportStatus from './ExportStatus';
import StartExportButton from './StartExportButton';

/** Plays the cut before its first export, or after a `failedRender`. */
const ExportPreview = ({shoot, brand, composition, exporter, failedRender}) => {
  const navigation = useNavigation();
  const openEditor = () => navigation.popTo('Editor', {shootId: shoot.id});

  return (
    <PreviewLayout
      timeline={composition.timeline}
      assets={shoot.assets}
      brand={brand}
      topBar={
        <TopBar title="Export">
          <TopBarButton title="Edit" icon="cut-outline" onPress={openEditor} />
        </TopBar>
      }>
      {!failedRender && !exporter.disabledReason && (
        <ExportStatus
          title="Ready to export"
          detail={`${formatFrames(composition.frameCount)} · ${FRAME_SIZE_LABEL}`}
        />
      )}
      <ActionBar>
        {failedRender && (
          <Notice
            title="The export didn't finish"
            message={`${failedRender.error} Your credits were refunded.`}
          />
        )}
        <PendingFootageHint shoot={shoot} />
        <StartExportButton
          exporter={exporter}
          title={failedRender ? 'Retry' : 'Export'}
          icon={failedRender ? 'refresh' : 'flash'}
        />
      </ActionBar>
    </PreviewLayout>
  );
};

export default ExportPreview;
