import {useMemo, useState} from 'react';

import {composeEdit} from './composition';
import {createMemoizer} from './memo';

/** Unchanged sentences and words keep their identity between edits, so their rows skip rendering. */
export const useComposition = ({transcript, edit, assets, shoot, brand}) => {
  const [memoize] = useState(createMemoizer);
  return useMemo(
    () => composeEdit({transcript, edit, assets, shoot, brand}, memoize),
    [transcript, edit, assets, shoot, brand, memoize],
  );
};
