import constraints from '../../tools/api/generated/constraints.json';
import FormTextField from '../common/FormTextField';

const LIMITS = constraints.IdeaRequest;
const TITLE_RULES = {
  validate: title => Boolean(title.trim()) || 'Say what the video is about.',
};

/** The `title` and `summary` fields of the react-hook-form `control`. */
const IdeaFields = ({control}) => (
  <>
    <FormTextField
      control={control}
      name="title"
      rules={TITLE_RULES}
      label="What's the video about?"
      placeholder="A question customers keep asking"
      maxLength={LIMITS.title.maxLength}
    />
    <FormTextField
      control={control}
      name="summary"
      label="Points to make"
      hint="Optional"
      placeholder="Facts, prices or a story to include"
      maxLength={LIMITS.summary.maxLength}
      multiline
    />
  </>
);

export default IdeaFields;
