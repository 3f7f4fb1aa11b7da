import {SectionList, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import PullToRefresh from '../common/PullToRefresh';

/** Scrolls a tab's `rows` together with the plan's `header`, under a sticky `tabBar`. */
const PlanList = ({header, tabBar, rows, renderRow, footer, onRefresh}) => (
  <SectionList
    sections={[{data: rows}]}
    keyExtractor={(row, index) => String(index)}
    renderItem={({item, index}) => renderRow(item, index)}
    renderSectionHeader={() => <View style={styles.tabBar}>{tabBar}</View>}
    stickySectionHeadersEnabled
    ListHeaderComponent={header}
    ListFooterComponent={footer}
    ListFooterComponentStyle={styles.footer}
    contentContainerStyle={styles.content}
    refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    keyboardShouldPersistTaps="handled"
    initialNumToRender={14}
    windowSize={7}
  />
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.lg},
  tabBar: {backgroundColor: colors.background},
  footer: {flexGrow: 1},
});

export default PlanList;
