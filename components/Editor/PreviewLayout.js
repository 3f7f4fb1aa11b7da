import {useState} from 'react';

import Preview from '../Preview';
import {usePreviewPlayback} from '../Preview/usePreviewPlayback';

/** Plays `timeline` between `topBar` and `children`, which full screen hides. */
const PreviewLayout = ({timeline, assets, brand, topBar, children}) => {
  const playback = usePreviewPlayback(timeline);
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <>
      {!isFullScreen && topBar}
      <Preview
        playback={playback}
        timeline={timeline}
        assets={assets}
        brand={brand}
        hasSeekBar
        isFullScreen={isFullScreen}
        onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
      />
      {!isFullScreen && children}
    </>
  );
};

export default PreviewLayout;
