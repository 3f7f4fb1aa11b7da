import {StyleSheet} from 'react-native';

import Chip from '../common/Chip';
import ErrorNotice from '../common/ErrorNotice';
import Skeleton from '../common/Skeleton';
import SwitchRow from '../common/SwitchRow';
import ChipGroup from './ChipGroup';
import FieldNote from './FieldNote';
import OptionsCard from './OptionsCard';

const PRIVACY_TITLES = {
  PUBLIC_TO_EVERYONE: 'Everyone',
  MUTUAL_FOLLOW_FRIENDS: 'Friends',
  FOLLOWER_OF_CREATOR: 'Followers',
  SELF_ONLY: 'Only me',
};

const describeLabel = ({isOwnBrand, isBrandedContent}) => {
  if (isBrandedContent) {
    return "Your video will be labelled “Paid partnership”, and can't be private.";
  }
  return isOwnBrand && 'Your video will be labelled “Promotional content”.';
};

const TikTokChoices = ({options, creator, onChange}) => {
  const renderCheckbox = (name, title, isDisabled = false) => (
    <Chip
      role="checkbox"
      title={title}
      icon={options[name] && !isDisabled ? 'checkbox' : 'square-outline'}
      isSelected={options[name] && !isDisabled}
      isDisabled={isDisabled}
      onPress={() => onChange({[name]: !options[name]})}
    />
  );
  const {isCommentDisabled, isDuetDisabled, isStitchDisabled} = creator;
  return (
    <>
      <ChipGroup label="Who can watch">
        {creator.privacyOptions.map(privacy => (
          <Chip
            key={privacy}
            title={PRIVACY_TITLES[privacy]}
            isSelected={options.privacy === privacy}
            isDisabled={privacy === 'SELF_ONLY' && options.isBrandedContent}
            onPress={() => onChange({privacy})}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Allow viewers to">
        {renderCheckbox('isCommentAllowed', 'Comment', isCommentDisabled)}
        {renderCheckbox('isDuetAllowed', 'Duet', isDuetDisabled)}
        {renderCheckbox('isStitchAllowed', 'Stitch', isStitchDisabled)}
      </ChipGroup>
      {(isCommentDisabled || isDuetDisabled || isStitchDisabled) && (
        <FieldNote text="Greyed choices are off in your TikTok settings." />
      )}
      <SwitchRow
        title="This promotes a brand, product or service"
        isOn={options.isCommercial}
        onChange={isCommercial =>
          onChange({isCommercial, isOwnBrand: false, isBrandedContent: false})
        }
      />
      {options.isCommercial && (
        <ChipGroup label="What it promotes">
          {renderCheckbox('isOwnBrand', 'Your brand')}
          {renderCheckbox('isBrandedContent', 'Branded content')}
        </ChipGroup>
      )}
      <FieldNote text={describeLabel(options)} />
    </>
  );
};

const TikTokOptions = ({options, account, creatorQuery, problem, onChange}) => {
  const {data: creator, error, isPending, refetch} = creatorQuery;
  return (
    <OptionsCard
      platform="tiktok"
      accountName={creator?.nickname ?? account.handle}
      problem={problem}>
      <ErrorNotice error={error} onRetry={() => refetch()} />
      {isPending && <Skeleton style={styles.skeleton} />}
      {creator && (
        <TikTokChoices
          options={options}
          creator={creator}
          onChange={changes => onChange({...options, ...changes})}
        />
      )}
    </OptionsCard>
  );
};

const styles = StyleSheet.create({
  skeleton: {height: 200},
});

export default TikTokOptions;
