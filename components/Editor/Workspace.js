import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {useEdit} from '../../tools/editing/useEdit';
import {useExport} from '../../tools/editing/useExport';
import {usePrerender} from '../../tools/editing/usePrerender';
import {getShootTitle} from '../../tools/shoots/labels';
import TopBar from '../common/TopBar';
import {useIsShortWindow} from '../common/useIsShortWindow';
import Preview from '../Preview';
import {usePreviewPlayback} from '../Preview/usePreviewPlayback';
import {EditorContext} from './EditorContext';
import ExportButton from './ExportButton';
import Hint from './Hint';
import HistoryButtons from './HistoryButtons';
import SaveIndicator from './SaveIndicator';
import ToolPanel from './ToolPanel';

const Workspace = ({shoot, transcript, record}) => {
  const {composition, brand, actions} = useEdit({shoot, transcript, record});
  const {timeline, exportDisabledReason} = composition;
  const playback = usePreviewPlayback(timeline);
  const editor = useMemo(() => ({playback, ...actions}), [playback, actions]);
  const exporter = useExport({shoot, composition});
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [isFirstEdit] = useState(!record.content && !record.inheritedContent);
  const isShortWindow = useIsShortWindow();

  usePrerender({
    shootId: shoot.id,
    timeline,
    fingerprint: exporter.fingerprint,
    isExported: exporter.isExported,
  });

  return (
    <EditorContext value={editor}>
      {!isFullScreen && !isTyping && (
        <TopBar title={getShootTitle(shoot)}>
          <SaveIndicator record={record} />
          <ExportButton shoot={shoot} exporter={exporter} />
        </TopBar>
      )}
      {Boolean(exportDisabledReason) && (
        <Hint
          icon="alert-circle-outline"
          iconColor="warning"
          text={exportDisabledReason}
          style={styles.reason}
        />
      )}
      <Preview
        playback={playback}
        timeline={timeline}
        assets={shoot.assets}
        brand={brand}
        hasSeekBar={!isShortWindow && !isTyping}
        isFullScreen={isFullScreen}
        onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
        actions={<HistoryButtons history={record.history} />}
      />
      <ToolPanel
        shoot={shoot}
        brand={brand}
        composition={composition}
        isFirstEdit={isFirstEdit}
        isHidden={isFullScreen}
        isTyping={isTyping}
        onTypingChange={setIsTyping}
      />
    </EditorContext>
  );
};

const styles = StyleSheet.create({
  reason: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

export default Workspace;
