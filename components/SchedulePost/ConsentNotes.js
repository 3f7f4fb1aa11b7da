import {StyleSheet} from 'react-native';

import {useServices} from '../../tools/ServicesContext';
import AppText from '../common/AppText';

const TIKTOK_LEGAL_URL = 'https://www.tiktok.com/legal/page/global';

const PolicyLink = ({url, children}) => {
  const {links} = useServices();
  return (
    <AppText
      role="link"
      variant="detail"
      color="accentText"
      onPress={() => links.openUrl(url)}
      style={styles.link}>
      {children}
    </AppText>
  );
};

/** The declarations that TikTok and YouTube require beside the button. */
const ConsentNotes = ({platforms, isBrandedContent}) => (
  <>
    {platforms.includes('youtube') && (
      <AppText variant="detail" color="textMuted">
        By scheduling, you certify that this video complies with the{' '}
        <PolicyLink url="https://www.youtube.com/t/terms">
          YouTube Terms of Service
        </PolicyLink>
        , including the YouTube Community Guidelines. Be sure not to violate
        others' copyright or privacy rights.
      </AppText>
    )}
    {platforms.includes('tiktok') && (
      <AppText variant="detail" color="textMuted">
        By posting, you agree to TikTok's{' '}
        {isBrandedContent && (
          <>
            <PolicyLink url={`${TIKTOK_LEGAL_URL}/bc-policy/en`}>
              Branded Content Policy
            </PolicyLink>{' '}
            and{' '}
          </>
        )}
        <PolicyLink url={`${TIKTOK_LEGAL_URL}/music-usage-confirmation/en`}>
          Music Usage Confirmation
        </PolicyLink>
        . It can take a few minutes for the video to appear on your profile.
      </AppText>
    )}
  </>
);

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});

export default ConsentNotes;
