import Screen from './common/Screen';

const BrandSetup = () => <Screen />;

export default BrandSetup;
