import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {PLATFORMS} from '../../constants/platforms';
import {spacing} from '../../constants/theme';
import {useIsWritingAvailable} from '../../tools/api/credits';
import {useIsOnline} from '../../tools/connectivity';
import {
  findCaptionAdvice,
  formatCaptionCounter,
} from '../../tools/posts/contentRules';
import {getCaption} from '../../tools/posts/postForm';
import {useToast} from '../../tools/ToastContext';
import {useRedraftCaption} from '../../tools/writing/useCaptionDraft';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import TextField from '../common/TextField';
import UnderlineTabs from '../common/UnderlineTabs';
import FieldNote from './FieldNote';

const SHARED_TAB = {key: 'shared', title: 'All'};

/** One shared caption. Typing on a platform's tab overrides it for that platform. */
const CaptionEditor = ({
  values,
  targets,
  shootId,
  isDrafting,
  problem,
  getValues,
  changeValue,
}) => {
  const [selectedKey, setSelectedKey] = useState(SHARED_TAB.key);
  const redraftCaption = useRedraftCaption(shootId);
  const isWritingAvailable = useIsWritingAvailable();
  const isWriting = isDrafting || redraftCaption.isPending;
  const isOnline = useIsOnline();
  const {showToast} = useToast();
  const hasOverride = ({platform}) => values.captions[platform] !== undefined;
  const hasTabs = targets.length > 1 || targets.some(hasOverride);
  const target = hasTabs
    ? targets.find(({platform}) => platform === selectedKey)
    : undefined;
  const platform = target?.platform;
  const caption = getCaption(values, platform);
  const affectedTargets = target
    ? [target]
    : targets.filter(item => !hasOverride(item));

  const changeCaption = text => {
    if (target) {
      changeValue('captions', {...getValues('captions'), [platform]: text});
    } else {
      changeValue('caption', text);
    }
  };

  const replaceWithDraft = draft => {
    const previousCaption = getValues(
      target ? `captions.${platform}` : 'caption',
    );
    changeCaption(draft);
    showToast('Caption written', {
      title: 'Undo',
      onPress: () => changeCaption(previousCaption),
    });
  };

  return (
    <View style={styles.editor}>
      {hasTabs && (
        <View style={styles.tabs}>
          <UnderlineTabs
            tabs={[
              SHARED_TAB,
              ...targets.map(item => ({
                key: item.platform,
                title: PLATFORMS[item.platform].name,
              })),
            ]}
            selectedKey={platform ?? SHARED_TAB.key}
            onSelect={setSelectedKey}
          />
        </View>
      )}
      <TextField
        label={target ? `${PLATFORMS[platform].name} caption` : 'Caption'}
        hint={formatCaptionCounter(caption, affectedTargets)}
        placeholder={
          isWriting ? 'Writing a caption…' : 'Say what the video is about'
        }
        value={caption}
        error={problem}
        multiline
        onChangeText={changeCaption}
        inputStyle={styles.input}
      />
      {affectedTargets.map(item => (
        <FieldNote
          key={item.platform}
          color="warning"
          text={findCaptionAdvice(caption, item)}
        />
      ))}
      {!target &&
        targets
          .filter(hasOverride)
          .map(item => (
            <FieldNote
              key={item.platform}
              text={`${PLATFORMS[item.platform].name} has its own caption.`}
            />
          ))}
      <ErrorNotice error={isOnline && redraftCaption.error} />
      <View style={styles.actions}>
        {isWritingAvailable && (
          <Button
            title="Write it for me"
            icon="sparkles"
            variant="plain"
            isCompact
            isLoading={isWriting}
            isDisabled={!isOnline}
            onPress={() =>
              redraftCaption.mutate(platform, {onSuccess: replaceWithDraft})
            }
            style={styles.action}
          />
        )}
        {target && hasOverride(target) && (
          <Button
            title="Use shared caption"
            variant="plain"
            isCompact
            onPress={() => changeCaption(undefined)}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {gap: spacing.sm},
  tabs: {marginHorizontal: -spacing.lg, marginBottom: spacing.xs},
  input: {minHeight: 144, maxHeight: 220},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  action: {paddingHorizontal: 0},
});

export default CaptionEditor;
