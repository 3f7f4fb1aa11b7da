import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing, typography} from '../../constants/theme';
import {getScriptLines} from '../../tools/shoots/script';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Touchable from '../common/Touchable';
import PlanList from './PlanList';

/** `onEdit` receives the index of the line that gets the cursor. */
const ScriptTab = ({shoot, onEdit, ...listProps}) => {
  const lines = getScriptLines(shoot.script);

  const renderLine = (line, index) => (
    <Touchable
      accessibilityHint="Edits this line"
      onPress={() => onEdit(index)}
      style={styles.line}>
      <AppText
        variant="detail"
        color="textMuted"
        isTabular
        style={styles.lineNumber}>
        {index + 1}
      </AppText>
      <AppText variant="reading" style={styles.lineText}>
        {line}
      </AppText>
    </Touchable>
  );

  const footer =
    lines.length > 0 ? (
      <View style={styles.actions}>
        <Button
          title="Edit script"
          icon="pencil-outline"
          variant="secondary"
          isCompact
          onPress={() => onEdit(lines.length - 1)}
        />
      </View>
    ) : (
      <View style={styles.empty}>
        <View>
          <AppText role="heading" variant="heading" isCentered>
            What will you say?
          </AppText>
          <AppText variant="detail" color="textSecondary" isCentered>
            Your script scrolls by the lens as you record.
          </AppText>
        </View>
        <Button
          title="Type or paste a script"
          icon="pencil-outline"
          variant="secondary"
          onPress={() => onEdit(0)}
        />
      </View>
    );

  return (
    <PlanList
      rows={lines}
      renderRow={renderLine}
      footer={footer}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  lineNumber: {minWidth: spacing.xl, lineHeight: typography.reading.lineHeight},
  lineText: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
});

export default ScriptTab;
