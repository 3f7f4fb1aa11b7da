import {countPendingAssets} from '../../tools/editing/footageStatus';
import {formatCount} from '../../tools/format';
import Hint from './Hint';

const PendingFootageHint = ({shoot}) => {
  const pendingCount = countPendingAssets(shoot);
  return (
    pendingCount > 0 && (
      <Hint
        icon="hourglass-outline"
        iconColor="warning"
        text={`${formatCount(pendingCount, shoot.isRecap ? 'photo' : 'clip')} still on the way, and not in this cut yet.`}
      />
    )
  );
};

export default PendingFootageHint;
