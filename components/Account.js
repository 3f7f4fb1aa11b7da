import Screen from './common/Screen';

const Account = () => <Screen />;

export default Account;
