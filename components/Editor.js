import Screen from './common/Screen';

const Editor = () => <Screen />;

export default Editor;
