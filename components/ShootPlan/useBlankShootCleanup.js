import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import {getShootKey} from '../../tools/api/shoots';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';

const isShootBlank = ({title, script, assets, latestRender}) =>
  !title && !script && assets.length === 0 && !latestRender;

/** When the plan closes, forgets an untouched draft, and deletes a new shoot that the owner emptied again. */
export const useBlankShootCleanup = shoot => {
  const queryClient = useQueryClient();
  const {removeShoot} = useShootChanges();
  const [wasDraft] = useState(shoot.isDraft);
  const [hadContent, setHadContent] = useState(false);
  const isBlank = isShootBlank(shoot);
  if (!isBlank && !hadContent) {
    setHadContent(true);
  }

  const discardBlankShoot = useEffectEvent(() => {
    if (!wasDraft || !isBlank) {
      return;
    }
    if (hadContent) {
      removeShoot(shoot.id);
    } else {
      queryClient.removeQueries({queryKey: getShootKey(shoot.id)});
    }
  });
  useEffect(() => () => discardBlankShoot(), []);
};
