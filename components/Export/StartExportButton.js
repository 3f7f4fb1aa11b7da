import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';

const StartExportButton = ({
  exporter: {mutation, appendCost},
  title,
  ...buttonProps
}) => (
  <>
    <ErrorNotice error={mutation.error} />
    <Button
      title={appendCost(title)}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate()}
      {...buttonProps}
    />
  </>
);

export default StartExportButton;
