import {useWindowDimensions, View} from 'react-native';

import {getVideoUri} from '../../tools/shoots/shootModel';
import ClipPlayer from '../common/ClipPlayer';
import PortraitFrame from '../common/PortraitFrame';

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
