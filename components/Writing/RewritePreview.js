import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {formatCount} from '../../tools/format';
import {countWords, getScriptLines} from '../../tools/shoots/script';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** Shows a rewritten script with its new lines marked. */
const RewritePreview = ({rewrite}) => {
  const baseLines = new Set(getScriptLines(rewrite.baseScript));
  const length = formatCount(countWords(rewrite.script), 'word');
  return (
    <Card hasGradient style={styles.card}>
      <AppText variant="label" color="accentText">
        {`${length} · was ${countWords(rewrite.baseScript)}`}
      </AppText>
      {getScriptLines(rewrite.script).map((line, index) =>
        baseLines.has(line) ? (
          <AppText key={index} color="textSecondary">
            {line}
          </AppText>
        ) : (
          <AppText key={index} variant="bodyStrong">
            {line}
          </AppText>
        ),
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
});

export default RewritePreview;
