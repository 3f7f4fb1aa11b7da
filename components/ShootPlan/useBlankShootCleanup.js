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
  const [isNew] = useState(shoot.isDraft);
  const [hasHadContent, setHasHadContent] = useState(false);
  const isBlank = isShootBlank(shoot);
  if (!isBlank && !hasHadContent) {
    setHasHadContent(true);
  }

  const discardBlankShoot = useEffectEvent(() => {
    if (!isNew || !isBlank) {
      return;
    }
    if (hasHadContent) {
      removeShoot(shoot.id);
    } else {
      queryClient.removeQueries({queryKey: getShootKey(shoot.id)});
    }
  });
  useEffect(() => () => discardBlankShoot(), []);
};
