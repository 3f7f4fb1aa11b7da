import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

const PagePickerSheet = ({pages, onSelect, onClose}) => (
  <Sheet title="Choose a Facebook Page" onClose={onClose}>
    <AppText color="textSecondary">
      Your videos go to this Page as public Reels.
    </AppText>
    {pages.map(({remoteId, handle}) => (
      <Button
        key={remoteId}
        title={handle}
        icon="flag-outline"
        variant="secondary"
        onPress={() => onSelect(remoteId)}
      />
    ))}
  </Sheet>
);

export default PagePickerSheet;
