import IconButton from '../common/IconButton';
import {useEditor} from './EditorContext';

const HistoryButtons = ({history}) => {
  const {undo, redo} = useEditor();
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        size={22}
        isDisabled={history.undoStack.length === 0}
        onPress={undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        size={22}
        isDisabled={history.redoStack.length === 0}
        onPress={redo}
      />
    </>
  );
};

export default HistoryButtons;
