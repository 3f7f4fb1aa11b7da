import AssistantSection from './Assistant/AssistantSection';
import Screen from './common/Screen';
import ScrollBody from './common/ScrollBody';
import TopBar from './common/TopBar';
import SocialAccounts from './Connections/SocialAccounts';

const Connections = () => (
  <Screen>
    <TopBar title="Connections" />
    <ScrollBody>
      <SocialAccounts />
      <AssistantSection />
    </ScrollBody>
  </Screen>
);

export default Connections;
