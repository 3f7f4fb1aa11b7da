import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useLayoutEffect, useMemo, useRef} from 'react';

import {useBrand} from '../api/brand';
import {useShootChanges} from '../shoots/ShootChangesContext';
import {createDefaultEdit} from '../timeline/edit';
import {useComposition} from '../timeline/useComposition';
import {useEditStore} from './EditsContext';

const createActions = ({store, updateShoot, shootId, latestRef}) => {
  // The store is ahead of the composition when two changes precede one render.
  const getEdit = () =>
    store.getRecord(shootId).content ?? latestRef.current.composition.edit;

  const reorderAssets = ([firstId, secondId]) => {
    const assetIds = latestRef.current.assets.map(asset => asset.id);
    // Either asset may have been deleted since the step that named it.
    if (assetIds.includes(firstId) && assetIds.includes(secondId)) {
      const replacements = {[firstId]: secondId, [secondId]: firstId};
      const assetOrder = assetIds.map(id => replacements[id] ?? id);
      updateShoot(shootId, {assetOrder});
    }
  };
  const repeatSwap = step => {
    if (step?.swappedAssetIds) {
      reorderAssets(step.swappedAssetIds);
    }
  };

  return {
    /** `operation` maps the composition to a new Edit. Changes with one `groupKey` undo together. */
    applyChange: (operation, groupKey) => {
      const edit = getEdit();
      const content = replaceEqualDeep(
        edit,
        operation({...latestRef.current.composition, edit}),
      );
      if (content !== edit) {
        const undoStep = {content: edit};
        store.changeContent(shootId, {content, undoStep, groupKey});
      }
    },
    swapAssets: swappedAssetIds => {
      const content = getEdit();
      const undoStep = {content, swappedAssetIds};
      store.changeContent(shootId, {content, undoStep});
      reorderAssets(swappedAssetIds);
    },
    closeUndoGroup: () => store.closeUndoGroup(shootId),
    undo: () => repeatSwap(store.undo(shootId)),
    redo: () => repeatSwap(store.redo(shootId)),
  };
};

/** Composes the shoot's Edit, and returns stable `actions` that change and save it. */
export const useEdit = ({shoot, transcript, record}) => {
  const store = useEditStore();
  const {updateShoot} = useShootChanges();
  const brand = useBrand().data;
  const {id: shootId, assets} = shoot;
  const edit = useMemo(
    () => record.content ?? createDefaultEdit(record.inheritedContent),
    [record.content, record.inheritedContent],
  );
  const composition = useComposition({transcript, edit, assets, shoot, brand});

  const latestRef = useRef({composition, assets});
  useLayoutEffect(() => {
    latestRef.current = {composition, assets};
  }, [composition, assets]);

  useEffect(
    () => () => {
      store.flushChanges(shootId);
    },
    [store, shootId],
  );

  const actions = useMemo(
    () => createActions({store, updateShoot, shootId, latestRef}),
    [store, updateShoot, shootId],
  );

  return {composition, brand, actions};
};
