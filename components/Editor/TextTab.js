import {useEffect, useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {MAX_SLOT_LENGTH, TEXT_LAYOUTS} from '../../constants/textLayouts';
import {spacing} from '../../constants/theme';
import {formatPercent} from '../../tools/editing/labels';
import {listTextLayoutOptions} from '../../tools/editing/sampleOptions';
import {
  setTextLayout,
  setTextPosition,
  setTextSlot,
} from '../../tools/timeline/edit';
import {containsFrame} from '../../tools/timeline/frames';
import Button from '../common/Button';
import TextField from '../common/TextField';
import {useEditor} from './EditorContext';
import EditSlider from './EditSlider';
import Hint from './Hint';
import SamplePicker from './SamplePicker';
import TabBody from './TabBody';

const TextTab = ({brand, composition, isTyping, onTypingChange}) => {
  const {playback, applyChange, closeUndoGroup} = useEditor();
  const [focusedIndex, setFocusedIndex] = useState(0);
  const options = useMemo(() => listTextLayoutOptions(brand), [brand]);
  const {layout, textSlots} = composition.edit;
  const {description, slots} = TEXT_LAYOUTS[layout];
  const {startFrame, frameCount, position} = composition.textCard ?? {};

  // Keeps the text card in the preview.
  useEffect(() => {
    if (
      frameCount &&
      !containsFrame({startFrame, frameCount}, playback.getState().frame)
    ) {
      playback.seek(startFrame);
    }
  }, [playback, startFrame, frameCount, isTyping]);

  // Undo or full screen can unmount the focused field, which then sends no blur event.
  useEffect(
    () => () => {
      Keyboard.dismiss();
      onTypingChange(false);
    },
    [layout, onTypingChange],
  );

  // Android's Back button hides the keyboard and leaves the field focused.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidHide',
      Keyboard.dismiss,
    );
    return () => subscription.remove();
  }, []);

  const startTyping = index => {
    playback.pause();
    setFocusedIndex(index);
    onTypingChange(true);
  };
  const finishTyping = () => {
    closeUndoGroup();
    onTypingChange(false);
  };

  const renderSlot = ({label, placeholder}, index) => (
    <TextField
      key={index}
      label={label}
      hint={
        isTyping
          ? `${[...textSlots[index]].length} / ${MAX_SLOT_LENGTH}`
          : undefined
      }
      placeholder={isTyping || slots.length === 1 ? placeholder : 'Add text'}
      value={textSlots[index]}
      returnKeyType="done"
      onChangeText={text =>
        applyChange(({edit}) => setTextSlot(edit, index, text), label)
      }
      onFocus={() => startTyping(index)}
      onBlur={finishTyping}
      style={styles.field}
    />
  );

  return (
    <TabBody>
      {!isTyping && (
        <>
          <SamplePicker
            label="Text layout"
            options={options}
            columnCount={options.length}
            selectedId={layout}
            brand={brand}
            onSelect={id => applyChange(({edit}) => setTextLayout(edit, id))}
          />
          <Hint text={description} style={styles.description} />
        </>
      )}
      <View style={styles.slots}>
        {slots.map(
          (slot, index) =>
            (!isTyping || index === focusedIndex) && renderSlot(slot, index),
        )}
        {isTyping && <Button title="Done" onPress={Keyboard.dismiss} />}
      </View>
      {!isTyping && composition.textCard && (
        <EditSlider
          label="Text height"
          title="Height"
          value={Math.round(100 * (1 - position))}
          valueText={formatPercent(1 - position)}
          operation={({edit}, percent) =>
            setTextPosition(edit, 1 - percent / 100)
          }
        />
      )}
    </TabBody>
  );
};

const styles = StyleSheet.create({
  description: {marginVertical: spacing.xs},
  slots: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  field: {flex: 1},
});

export default TextTab;
