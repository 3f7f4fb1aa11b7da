import {replaceEqualDeep} from '@tanstack/react-query';
import {useMemo, useRef} from 'react';

import {composeEdit} from './composition';

/** Memoises `composeEdit`. Unchanged sentences keep their identity, so their rows skip rendering. */
export const useComposition = ({transcript, edit, assets, shoot, brand}) => {
  const sentencesRef = useRef([]);
  return useMemo(() => {
    const composition = composeEdit({transcript, edit, assets, shoot, brand});
    sentencesRef.current = replaceEqualDeep(
      sentencesRef.current,
      composition.sentences,
    );
    return {...composition, sentences: sentencesRef.current};
  }, [transcript, edit, assets, shoot, brand]);
};
