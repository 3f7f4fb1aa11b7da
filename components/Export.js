import Screen from './common/Screen';

const Export = () => <Screen />;

export default Export;
