import Screen from './common/Screen';
import EditLoader from './Editor/EditLoader';
import Workspace from './Editor/Workspace';

const Editor = ({route}) => (
  <Screen>
    <EditLoader
      shootId={route.params.shootId}
      title="Editor"
      Content={Workspace}
    />
  </Screen>
);

export default Editor;
