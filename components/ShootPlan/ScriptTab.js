import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing, typography} from '../../constants/theme';
import {useIsWritingAvailable} from '../../tools/api/credits';
import {getScriptLines} from '../../tools/shoots/script';
import {useShootChanges} from '../../tools/shoots/ShootChangesContext';
import {useWritingJob} from '../../tools/writing/useWritingJob';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Touchable from '../common/Touchable';
import RewriteScriptSheet from '../Writing/RewriteScriptSheet';
import WriteScriptButton from '../Writing/WriteScriptButton';
import PlanList from './PlanList';

const EmptyScript = ({shootId, onEdit}) => {
  const {isWriting} = useWritingJob('script', shootId);
  return (
    <View style={styles.empty}>
      {!isWriting && (
        <View style={styles.emptyMessage}>
          <EmptyState
            icon="document-text-outline"
            title="What will you say?"
            message="Your script scrolls by the lens."
          />
        </View>
      )}
      <WriteScriptButton shootId={shootId} />
      {!isWriting && (
        <Button
          title="Type or paste a script"
          icon="pencil-outline"
          variant="secondary"
          onPress={onEdit}
        />
      )}
    </View>
  );
};

/** `onEdit` receives the index of the line that gets the cursor. */
const ScriptTab = ({shoot, onEdit, ...listProps}) => {
  const {updateShoot} = useShootChanges();
  const isWritingAvailable = useIsWritingAvailable();
  const [isRewriting, setIsRewriting] = useState(false);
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
        {isWritingAvailable && (
          <Button
            title="Rewrite"
            icon="sparkles"
            variant="tonal"
            isCompact
            onPress={() => setIsRewriting(true)}
          />
        )}
        {isRewriting && (
          <RewriteScriptSheet
            shootId={shoot.id}
            script={shoot.script}
            shotList={shoot.shotList}
            onApply={changes => updateShoot(shoot.id, changes)}
            onClose={() => setIsRewriting(false)}
          />
        )}
      </View>
    ) : (
      <EmptyScript shootId={shoot.id} onEdit={() => onEdit(0)} />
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
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  emptyMessage: {marginHorizontal: -spacing.xxl},
});

export default ScriptTab;
