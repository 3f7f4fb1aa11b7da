import {countSpeechlessAssets} from '../../../tools/editing/footageStatus';
import Notice from '../../common/Notice';
import Filmstrip from '../Filmstrip';
import PendingFootageHint from '../PendingFootageHint';
import TabBody from '../TabBody';

const NO_SPEECH = {
  icon: 'volume-mute-outline',
  title: 'No speech found',
  message:
    'No English speech was recognised, so this footage plays whole, without captions.',
};
const NO_MAIN_FOOTAGE = {
  icon: 'videocam-outline',
  title: 'No main footage yet',
  message: 'Record a take from the shoot plan, and its words appear here.',
};

const NoSpeech = ({shoot, composition}) => (
  <>
    <Filmstrip composition={composition} />
    <TabBody>
      <Notice
        color="accentText"
        {...(countSpeechlessAssets(shoot) > 0 ? NO_SPEECH : NO_MAIN_FOOTAGE)}
      />
      <PendingFootageHint shoot={shoot} />
    </TabBody>
  </>
);

export default NoSpeech;
