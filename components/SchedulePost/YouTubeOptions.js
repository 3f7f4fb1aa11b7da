import constraints from '../../tools/api/generated/constraints.json';
import {getYouTubeTitle} from '../../tools/posts/postForm';
import Chip from '../common/Chip';
import TextField from '../common/TextField';
import ChipGroup from './ChipGroup';
import OptionsCard from './OptionsCard';

const MAX_TITLE_LENGTH =
  constraints['PostRequest.YouTubeOptions'].title.maxLength;
const PRIVACY_TITLES = {
  public: 'Public',
  unlisted: 'Unlisted',
  private: 'Private',
};

const YouTubeOptions = ({options, account, render, problem, onChange}) => {
  const title = getYouTubeTitle(options, render);
  return (
    <OptionsCard
      platform="youtube"
      accountName={account.handle}
      problem={problem}>
      <TextField
        label="YouTube title"
        hint={`${title.length} / ${MAX_TITLE_LENGTH}`}
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={text => onChange({...options, title: text})}
      />
      <ChipGroup label="Visibility">
        {Object.entries(PRIVACY_TITLES).map(([privacy, privacyTitle]) => (
          <Chip
            key={privacy}
            title={privacyTitle}
            isSelected={options.privacy === privacy}
            onPress={() => onChange({...options, privacy})}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Audience">
        {[false, true].map(isMadeForKids => (
          <Chip
            key={isMadeForKids}
            title={isMadeForKids ? 'Made for kids' : 'Not made for kids'}
            isSelected={options.isMadeForKids === isMadeForKids}
            onPress={() => onChange({...options, isMadeForKids})}
          />
        ))}
      </ChipGroup>
    </OptionsCard>
  );
};

export default YouTubeOptions;
