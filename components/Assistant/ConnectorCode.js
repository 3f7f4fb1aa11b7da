import {useCreateCode, useUnusedCode} from '../../tools/api/connector';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import TimedCode from './TimedCode';

const ConnectorCode = ({unusedCodeId}) => {
  const unusedCode = useUnusedCode(unusedCodeId);
  const createCode = useCreateCode();
  const createButton = (
    <Button
      title={unusedCode ? 'Get a new code' : 'Get a code'}
      icon="key-outline"
      isLoading={createCode.isPending}
      onPress={() => createCode.mutate()}
    />
  );
  return (
    <>
      <ErrorNotice error={createCode.error} />
      {unusedCode ? (
        <TimedCode
          key={unusedCode.id}
          code={unusedCode.code}
          expiresAtMs={unusedCode.expiresAtMs}
          renewButton={createButton}
        />
      ) : (
        createButton
      )}
    </>
  );
};

export default ConnectorCode;
