import {ScrollView, StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `tabs` is a list of {key, title}. `children` sit at the trailing edge. */
const UnderlineTabs = ({tabs, selectedKey, onSelect, children}) => (
  <View style={styles.bar}>
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tabs}>
      {tabs.map(({key, title}) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={styles.tab}>
            <View style={[styles.underline, isSelected && styles.selected]}>
              <AppText
                variant="detailStrong"
                color={isSelected ? 'text' : 'textMuted'}
                style={styles.title}>
                {title}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
    {children}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabs: {flexGrow: 1, paddingHorizontal: spacing.sm},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    paddingHorizontal: 2,
  },
  underline: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: {borderBottomColor: colors.text},
  title: {textTransform: 'uppercase'},
});

export default UnderlineTabs;
