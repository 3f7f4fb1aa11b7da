import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useBrand} from '../../tools/api/brand';
import {useEditStore} from '../../tools/editing/EditsContext';
import {useComposition} from '../../tools/timeline/useComposition';
import ActionBar from '../common/ActionBar';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Chip from '../common/Chip';
import TopBar from '../common/TopBar';
import PreviewLayout from './PreviewLayout';

/** Plays either copy of a conflicting Edit, and keeps the selected one. */
const ConflictChooser = ({shoot, transcript, record}) => {
  const store = useEditStore();
  const brand = useBrand().data;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const copies = [
    {title: 'This phone', edit: record.content, keepCopy: store.keepLocalCopy},
    {
      title: 'Other phone',
      edit: record.conflictingCopy.content,
      keepCopy: store.keepRemoteCopy,
    },
  ];
  const {edit, keepCopy} = copies[selectedIndex];
  const {assets} = shoot;
  const {timeline} = useComposition({transcript, edit, assets, shoot, brand});

  return (
    <PreviewLayout
      timeline={timeline}
      assets={assets}
      brand={brand}
      topBar={<TopBar title="Edited on another phone" />}>
      <ActionBar>
        <AppText color="textSecondary" isCentered>
          This video has two edits. Play each one, then choose which to keep.
        </AppText>
        <View role="radiogroup" aria-label="Edit to keep" style={styles.copies}>
          {copies.map(({title}, index) => (
            <Chip
              key={title}
              title={title}
              icon={
                index === selectedIndex ? 'radio-button-on' : 'radio-button-off'
              }
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={styles.copy}
            />
          ))}
        </View>
        <Button title="Keep selected edit" onPress={() => keepCopy(shoot.id)} />
      </ActionBar>
    </PreviewLayout>
  );
};

const styles = StyleSheet.create({
  copies: {flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.xs},
  copy: {flex: 1},
});

export default ConflictChooser;
