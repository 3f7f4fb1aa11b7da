import Notice from '../common/Notice';

const FailedJobNotice = ({job, onRetry}) => (
  <Notice
    title={job.error}
    message="Your credit has been returned."
    action={onRetry && {title: 'Retry', onPress: onRetry}}
  />
);

export default FailedJobNotice;
