import Screen from './common/Screen';
import EditLoader from './Editor/EditLoader';
import ExportContent from './Export/ExportContent';

const Export = ({route}) => (
  <Screen hasGlow>
    <EditLoader
      shootId={route.params.shootId}
      title="Export"
      Content={ExportContent}
    />
  </Screen>
);

export default Export;
