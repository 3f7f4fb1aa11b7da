import Screen from './common/Screen';

const Recorder = () => <Screen />;

export default Recorder;
