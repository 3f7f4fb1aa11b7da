import {getSentenceText} from '../../../tools/editing/labels';
import {getWordFrame} from '../../../tools/timeline/timeMapping';
import {
  canMoveSentence,
  moveSentence,
  selectAttempt,
  setWordsDeleted,
} from '../../../tools/timeline/wordOperations';
import MenuSheet from '../../common/MenuSheet';
import {useEditor} from '../EditorContext';

const SentenceMenu = ({composition, sentence, onCorrectWord, onClose}) => {
  const {playback, applyChange} = useEditor();
  const {id, isDeleted} = sentence;
  const wordIds = sentence.words.map(word => word.id);

  const playSentence = () => {
    playback.seek(getWordFrame(composition, wordIds[0]));
    playback.play();
  };
  const createMoveItem = (title, icon, offset) =>
    canMoveSentence(composition, id, offset) && {
      title,
      icon,
      onPress: () => applyChange(current => moveSentence(current, id, offset)),
    };

  const items = [
    isDeleted &&
      sentence.attemptGroupId && {
        title: 'Use this attempt instead',
        icon: 'swap-vertical',
        onPress: () => applyChange(current => selectAttempt(current, id)),
      },
    !isDeleted && {
      title: 'Play from here',
      icon: 'play-outline',
      onPress: playSentence,
    },
    !isDeleted && {
      title: 'Correct a word',
      icon: 'create-outline',
      onPress: () => onCorrectWord(wordIds[0]),
    },
    createMoveItem('Move up', 'arrow-up', -1),
    createMoveItem('Move down', 'arrow-down', 1),
    {
      title: isDeleted ? 'Restore sentence' : 'Cut sentence',
      icon: isDeleted ? 'refresh' : 'cut-outline',
      isDestructive: !isDeleted,
      onPress: () =>
        applyChange(current => setWordsDeleted(current, wordIds, !isDeleted)),
    },
  ];
  return (
    <MenuSheet
      title={getSentenceText(sentence)}
      items={items}
      onClose={onClose}
    />
  );
};

export default SentenceMenu;
