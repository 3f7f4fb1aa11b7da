import {isRenderUnfinished, useLiveRender} from '../../tools/api/renders';
import {useEdit} from '../../tools/editing/useEdit';
import {useExport} from '../../tools/editing/useExport';
import {setCoverFrame} from '../../tools/timeline/edit';
import ExportPreview from './ExportPreview';
import FinishedVideo from './FinishedVideo';
import RenderProgress from './RenderProgress';

const ExportContent = ({shoot, transcript, record}) => {
  const {composition, brand, actions} = useEdit({shoot, transcript, record});
  const exporter = useExport({shoot, composition});
  const render = useLiveRender(shoot.latestRender);

  // Only a render of the current timeline has the same frame numbers as the Edit.
  const storeCoverFrame = frame => {
    if (exporter.isExported) {
      actions.applyChange(current => setCoverFrame(current, frame));
    }
  };

  if (isRenderUnfinished(render)) {
    return <RenderProgress render={render} composition={composition} />;
  }
  if (render?.state === 'done') {
    return (
      <FinishedVideo
        key={render.id}
        shoot={shoot}
        composition={composition}
        render={render}
        exporter={exporter}
        onCoverChange={storeCoverFrame}
      />
    );
  }
  return (
    <ExportPreview
      shoot={shoot}
      brand={brand}
      composition={composition}
      exporter={exporter}
      failedRender={render}
    />
  );
};

export default ExportContent;
