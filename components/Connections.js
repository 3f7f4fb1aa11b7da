import Screen from './common/Screen';

const Connections = () => <Screen />;

export default Connections;
