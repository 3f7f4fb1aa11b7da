import AppText from '../common/AppText';

/** A line under a control. It shows nothing without `text`. */
const FieldNote = ({text, color = 'textMuted'}) =>
  Boolean(text) && (
    <AppText variant="detail" color={color}>
      {text}
    </AppText>
  );

export default FieldNote;
