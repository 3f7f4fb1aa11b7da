import Screen from './common/Screen';

const ShootPlan = () => <Screen />;

export default ShootPlan;
