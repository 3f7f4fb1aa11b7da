import {useWindowDimensions, View} from 'react-native';

import ClipPlayer from '../common/ClipPlayer';
import PortraitFrame from '../common/PortraitFrame';

/** Returns null for a photo, and for a video that neither the phone nor the server can play yet. */
export const getVideoUri = ({kind, localUri, proxyUrl, sourceUrl}) =>
  kind === 'photo' ? null : (localUri ?? proxyUrl ?? sourceUrl);

const AssetPlayer = ({asset}) => {
  const {height} = useWindowDimensions();
  return (
    <View style={{height: height * 0.6}}>
      <PortraitFrame>
        <ClipPlayer
          key={asset.localUri}
          uri={getVideoUri(asset)}
          colorLayers={asset.look?.colorLayers}
        />
      </PortraitFrame>
    </View>
  );
};

export default AssetPlayer;
