import Screen from './common/Screen';

const Ideas = () => <Screen />;

export default Ideas;
