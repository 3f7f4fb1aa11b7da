import Screen from './common/Screen';

const CreditHistory = () => <Screen />;

export default CreditHistory;
