import Screen from './common/Screen';

const Settings = () => <Screen />;

export default Settings;
