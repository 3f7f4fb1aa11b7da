import {useCredits} from '../../tools/api/credits';
import {formatCount} from '../../tools/format';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

const ExportNotice = ({exporter: {mutation, cost, disabledReason}}) => {
  const creditCount = useCredits().data?.totalCredits;
  if (disabledReason) {
    return <Notice color="warning" message={disabledReason} />;
  }
  if (mutation.error) {
    return <ErrorNotice error={mutation.error} />;
  }
  return (
    creditCount < cost &&
    !mutation.isPending && (
      <Notice
        icon="flash-outline"
        color="warning"
        message={`You have ${formatCount(creditCount, 'credit')}. You can add more in the next step.`}
      />
    )
  );
};

const StartExportButton = ({exporter, title, icon}) => (
  <>
    <ExportNotice exporter={exporter} />
    <Button
      title={exporter.appendCost(title)}
      icon={icon}
      isDisabled={Boolean(exporter.disabledReason)}
      isLoading={exporter.mutation.isPending}
      onPress={() => exporter.mutation.mutate()}
    />
  </>
);

export default StartExportButton;
