import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';

import CorrectionSheet from './WordsTab/CorrectionSheet';
import NoSpeech from './WordsTab/NoSpeech';
import SentenceMenu from './WordsTab/SentenceMenu';
import SentenceRow from './WordsTab/SentenceRow';
import TranscriptFooter from './WordsTab/TranscriptFooter';
import TranscriptSummary from './WordsTab/TranscriptSummary';
import {useSpokenWord} from './WordsTab/useSpokenWord';

const getSentenceKey = sentence => sentence.id;

const WordsTab = ({shoot, composition, isFirstEdit}) => {
  const {spokenWordId, spokenIndex, listProps} = useSpokenWord(composition);
  const [menuSentenceId, setMenuSentenceId] = useState(null);
  const [correctedWordId, setCorrectedWordId] = useState(null);
  const menuSentence = composition.sentences.find(
    ({id}) => id === menuSentenceId,
  );

  if (composition.words.length === 0) {
    return <NoSpeech shoot={shoot} composition={composition} />;
  }
  const renderSentence = ({item, index}) => (
    <SentenceRow
      sentence={item}
      spokenWordId={index === spokenIndex ? spokenWordId : null}
      onOpenMenu={setMenuSentenceId}
      onCorrectWord={setCorrectedWordId}
    />
  );
  return (
    <>
      <FlashList
        data={composition.sentences}
        keyExtractor={getSentenceKey}
        renderItem={renderSentence}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <TranscriptSummary
            shoot={shoot}
            composition={composition}
            hasUsageHint={isFirstEdit}
            onCorrectWord={setCorrectedWordId}
          />
        }
        ListFooterComponent={
          <TranscriptFooter shoot={shoot} hasUsageHint={!isFirstEdit} />
        }
        {...listProps}
      />
      {menuSentence && (
        <SentenceMenu
          composition={composition}
          sentence={menuSentence}
          onCorrectWord={setCorrectedWordId}
          onClose={() => setMenuSentenceId(null)}
        />
      )}
      {correctedWordId && (
        <CorrectionSheet
          composition={composition}
          wordId={correctedWordId}
          onSelectWord={setCorrectedWordId}
        />
      )}
    </>
  );
};

export default WordsTab;
