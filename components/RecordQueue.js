import Screen from './common/Screen';

const RecordQueue = () => <Screen />;

export default RecordQueue;
