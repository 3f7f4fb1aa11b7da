import Screen from './common/Screen';

const SignIn = () => <Screen />;

export default SignIn;
