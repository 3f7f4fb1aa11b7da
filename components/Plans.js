import Screen from './common/Screen';

const Plans = () => <Screen />;

export default Plans;
