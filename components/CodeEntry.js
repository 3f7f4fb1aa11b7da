import Screen from './common/Screen';

const CodeEntry = () => <Screen />;

export default CodeEntry;
