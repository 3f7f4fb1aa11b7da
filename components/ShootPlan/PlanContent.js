import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import IconButton from '../common/IconButton';
import MenuSheet from '../common/MenuSheet';
import TopBar from '../common/TopBar';
import UnderlineTabs from '../common/UnderlineTabs';
import DeleteShootSheet from '../Home/DeleteShootSheet';
import {useImport} from '../Import/useImport';
import FootageTab from './FootageTab';
import PlanActions from './PlanActions';
import PlanSummary from './PlanSummary';
import ScriptEditor from './ScriptEditor';
import ScriptTab from './ScriptTab';
import ShotListTab from './ShotListTab';
import {useBlankShootCleanup} from './useBlankShootCleanup';
import {useSelectedTab} from './useSelectedTab';

const TABS = [
  {key: 'script', title: 'Script'},
  {key: 'shots', title: 'Shot list'},
  {key: 'footage', title: 'Footage'},
];

const PlanContent = ({shoot, query}) => {
  const navigation = useNavigation();
  const [tab, setTab] = useSelectedTab(shoot);
  const [sheet, setSheet] = useState(null);
  const [editedLineIndex, setEditedLineIndex] = useState(null);
  const {startImport, isImporting, importSheet} = useImport({
    shootId: shoot.id,
    mediaTypes: shoot.isRecap ? ['images'] : undefined,
  });
  useBlankShootCleanup(shoot);

  if (editedLineIndex !== null) {
    return (
      <ScriptEditor
        shoot={shoot}
        lineIndex={editedLineIndex}
        onClose={() => setEditedLineIndex(null)}
      />
    );
  }

  const closeSheet = () => setSheet(null);
  const listProps = {
    header: <PlanSummary shoot={shoot} query={query} />,
    onRefresh: query.refetch,
    tabBar: shoot.isRecap ? null : (
      <UnderlineTabs tabs={TABS} selectedKey={tab} onSelect={setTab} />
    ),
  };

  return (
    <>
      <TopBar title={shoot.isRecap ? 'Recap plan' : 'Shoot plan'}>
        <IconButton
          icon="ellipsis-vertical"
          label="Shoot options"
          size={20}
          onPress={() => setSheet('menu')}
          style={styles.menuButton}
        />
      </TopBar>
      {tab === 'script' && (
        <ScriptTab shoot={shoot} onEdit={setEditedLineIndex} {...listProps} />
      )}
      {tab === 'shots' && (
        <ShotListTab
          shoot={shoot}
          onImport={startImport}
          onShowScript={() => setTab('script')}
          {...listProps}
        />
      )}
      {tab === 'footage' && (
        <FootageTab shoot={shoot} onImport={startImport} {...listProps} />
      )}
      <PlanActions
        shoot={shoot}
        hasPace={tab === 'script'}
        isImporting={isImporting}
        onImport={() => startImport()}
      />
      {sheet === 'menu' && (
        <MenuSheet
          title="Shoot options"
          items={[
            !shoot.isRecap && {
              title: 'Edit script',
              icon: 'pencil-outline',
              onPress: () => setEditedLineIndex(0),
            },
            {
              title: 'Delete shoot',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && (
        <DeleteShootSheet
          shoot={shoot}
          onDeleted={navigation.goBack}
          onClose={closeSheet}
        />
      )}
      {importSheet}
    </>
  );
};

const styles = StyleSheet.create({
  menuButton: {marginRight: -spacing.md},
});

export default PlanContent;
