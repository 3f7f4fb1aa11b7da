import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useLayoutEffect, useMemo, useRef} from 'react';

import {useBrand} from '../api/brand';
import {createDefaultEdit} from '../timeline/edit';
import {useComposition} from '../timeline/useComposition';
import {useEditStore} from './EditsContext';

/** Composes the shoot's Edit, and returns stable `actions` that change and save it. */
export const useEdit = ({shoot, transcript, record}) => {
  const store = useEditStore();
  const brand = useBrand().data;
  const shootId = shoot.id;
  const edit = useMemo(
    () => record.content ?? createDefaultEdit(record.inheritedContent),
    [record.content, record.inheritedContent],
  );
  const composition = useComposition({
    transcript,
    edit,
    assets: shoot.assets,
    shoot,
    brand,
  });

  const compositionRef = useRef(composition);
  useLayoutEffect(() => {
    compositionRef.current = composition;
  }, [composition]);

  useEffect(
    () => () => {
      store.flushChanges(shootId);
    },
    [store, shootId],
  );

  const actions = useMemo(
    () => ({
      /** `operation` maps the composition to a new Edit. Changes with one `groupKey` undo together. */
      applyChange: (operation, groupKey) => {
        // The store is ahead of the composition when two changes precede one render.
        const previousContent =
          store.getRecord(shootId).content ?? compositionRef.current.edit;
        const content = replaceEqualDeep(
          previousContent,
          operation({
            ...compositionRef.current,
            edit: previousContent,
          }),
        );
        if (content !== previousContent) {
          store.changeContent(shootId, {content, previousContent, groupKey});
        }
      },
      closeUndoGroup: () => store.closeUndoGroup(shootId),
      undo: () => store.undo(shootId),
      redo: () => store.redo(shootId),
    }),
    [store, shootId],
  );

  return {composition, brand, actions};
};
