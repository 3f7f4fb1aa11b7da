import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {MAX_SLOT_LENGTH, TEXT_LAYOUTS} from '../../constants/textLayouts';
import {spacing} from '../../constants/theme';
import {formatPercent} from '../../tools/editing/labels';
import {
  setTextLayout,
  setTextPosition,
  setTextSlot,
  updateCaptions,
} from '../../tools/timeline/edit';
import {containsFrame} from '../../tools/timeline/frames';
import Button from '../common/Button';
import TextField from '../common/TextField';
import {useEditor} from './EditorContext';
import EditSlider from './EditSlider';
import Hint from './Hint';
import SamplePicker from './SamplePicker';
import TabBody from './TabBody';

const listLayoutOptions = edit =>
  Object.entries(TEXT_LAYOUTS).map(([id, {name, slots}]) => ({
    id,
    name,
    edit: slots.reduce(
      (sampleEdit, slot, index) =>
        setTextSlot(
          sampleEdit,
          index,
          edit.textSlots[index].trim() || slot.label,
        ),
      setTextLayout(updateCaptions(edit, {isOn: false}), id),
    ),
  }));

const TextTab = ({brand, composition, onTypingChange}) => {
  const {playback, applyChange, closeUndoGroup} = useEditor();
  const [focusedIndex, setFocusedIndex] = useState(null);
  const {layout, textSlots} = composition.edit;
  const {description, slots} = TEXT_LAYOUTS[layout];
  const {startFrame, frameCount, position} = composition.textCard ?? {};
  const isTyping = Boolean(slots[focusedIndex]);

  // Keeps the text card in the preview.
  useEffect(() => {
    if (
      frameCount &&
      !containsFrame({startFrame, frameCount}, playback.getState().frame)
    ) {
      playback.seek(startFrame);
    }
  }, [playback, startFrame, frameCount, isTyping]);

  useEffect(() => {
    onTypingChange(isTyping);
  }, [isTyping, onTypingChange]);

  // Android's Back button hides the keyboard and leaves the field focused.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidHide',
      Keyboard.dismiss,
    );
    return () => subscription.remove();
  }, []);

  const renderSlot = ({label, placeholder}, index) => (
    <View key={index} style={styles.slot}>
      <TextField
        label={label}
        hint={
          isTyping
            ? `${[...textSlots[index]].length} / ${MAX_SLOT_LENGTH}`
            : undefined
        }
        placeholder={placeholder}
        value={textSlots[index]}
        returnKeyType="done"
        onChangeText={text =>
          applyChange(({edit}) => setTextSlot(edit, index, text), label)
        }
        onFocus={() => {
          playback.pause();
          setFocusedIndex(index);
        }}
        onBlur={() => {
          closeUndoGroup();
          setFocusedIndex(null);
        }}
        style={styles.field}
      />
      {isTyping && <Button title="Done" onPress={Keyboard.dismiss} />}
    </View>
  );

  return (
    <TabBody>
      {!isTyping && (
        <>
          <SamplePicker
            label="Text layout"
            options={listLayoutOptions(composition.edit)}
            selectedId={layout}
            brand={brand}
            composition={composition}
            onSelect={id => applyChange(({edit}) => setTextLayout(edit, id))}
          />
          <Hint text={description} />
        </>
      )}
      {slots.map(
        (slot, index) =>
          (!isTyping || index === focusedIndex) && renderSlot(slot, index),
      )}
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
  slot: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  field: {flex: 1},
});

export default TextTab;
