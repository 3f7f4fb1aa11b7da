import Screen from './common/Screen';

const Home = () => <Screen />;

export default Home;
