import {useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** The plan's tab. It leaves the script when a clip is added or the route names a tab. */
export const useSelectedTab = shoot => {
  const {params} = useRoute();
  const [tab, setTab] = useState(shoot.isRecap ? 'footage' : 'script');
  const [assetCount, setAssetCount] = useState(0);

  if (shoot.assets.length !== assetCount) {
    setAssetCount(shoot.assets.length);
    if (shoot.assets.length > assetCount && tab === 'script') {
      setTab('footage');
    }
  }

  useEffect(() => {
    // The shot list shows its own clips, so an owner who is working through it stays there.
    setTab(current =>
      current === 'shots' ? current : (params.tab ?? current),
    );
  }, [params]);

  return [tab, setTab];
};
