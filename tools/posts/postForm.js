// The values and rules of the Schedule post form.
import {addMinutes} from 'date-fns';

import {formatDuration} from '../format';
import {
  findCaptionProblem,
  findCharacterProblem,
  findVideoProblem,
} from './contentRules';
import {getDefaultPostTime} from './defaultTime';

const MIN_LEAD_MINUTES = 10;

// TikTok requires that nothing is preselected.
const TIKTOK_DEFAULTS = {
  privacy: null,
  isCommentAllowed: false,
  isDuetAllowed: false,
  isStitchAllowed: false,
  isOwnBrand: false,
  isBrandedContent: false,
};

// A null title follows the video's.
const YOUTUBE_DEFAULTS = {title: null, privacy: 'public', isMadeForKids: null};

const isPreselected = ({platform, account}, post, lastPost) => {
  if (!post) {
    return (
      account.status === 'active' &&
      !lastPost?.excludedPlatforms.includes(platform)
    );
  }
  // A copy of a finished post goes only where it is known not to be live.
  return post.deliveries.some(
    delivery =>
      delivery.platform === platform &&
      !delivery.isSent &&
      delivery.state !== 'published',
  );
};

/** `post` is the post to edit or copy, if any. */
export const createFormValues = ({connections, post, lastPost, day, now}) => {
  const tiktok = {...TIKTOK_DEFAULTS, ...post?.options.tiktok};
  return {
    // Exclusions, so that an account connected while the form is open is selected.
    excludedPlatforms: connections
      .filter(
        connection =>
          connection.account && !isPreselected(connection, post, lastPost),
      )
      .map(({platform}) => platform),
    // A null caption follows the video's draft.
    caption: post?.caption ?? null,
    captions: post?.captions ?? {},
    tiktok: {
      ...tiktok,
      isCommercial: tiktok.isOwnBrand || tiktok.isBrandedContent,
    },
    youtube: post?.options.youtube ?? {
      ...YOUTUBE_DEFAULTS,
      ...lastPost?.youtube,
    },
    scheduledAt:
      post?.state === 'scheduled'
        ? new Date(post.scheduledAt)
        : getDefaultPostTime({day, lastPost, now}),
  };
};

/** Returns the choices in `values` that the next post starts from. */
export const createLastPost = (values, connections, now) => ({
  savedAt: now.toISOString(),
  scheduledAt: values.scheduledAt.toISOString(),
  // The form excludes an expired account by itself, so that is no choice of the owner's.
  excludedPlatforms: connections
    .filter(({account}) => account?.status === 'active')
    .map(({platform}) => platform)
    .filter(platform => values.excludedPlatforms.includes(platform)),
  youtube: {
    privacy: values.youtube.privacy,
    isMadeForKids: values.youtube.isMadeForKids,
  },
});

export const getCaption = (values, platform) =>
  values.captions[platform] ?? values.caption;

export const getYouTubeTitle = (youtube, render) =>
  youtube.title ?? render.title;

/** Returns the connections that are selected and can take `render`. */
export const listTargets = (excludedPlatforms, connections, render) =>
  connections.filter(
    connection =>
      connection.account &&
      connection.isAvailable &&
      !excludedPlatforms.includes(connection.platform) &&
      !findVideoProblem(render, connection),
  );

const findTikTokProblem = (tiktok, creator, render) => {
  if (!creator) {
    return "TikTok hasn't confirmed that this account can post.";
  }
  if (render.durationMs > creator.maxDurationMs) {
    return `This TikTok account takes videos up to ${formatDuration(creator.maxDurationMs)}.`;
  }
  if (!creator.privacyOptions.includes(tiktok.privacy)) {
    return 'Choose who can watch on TikTok.';
  }
  if (tiktok.isCommercial && !tiktok.isOwnBrand && !tiktok.isBrandedContent) {
    return 'Tell TikTok whether this promotes your brand, another brand or both.';
  }
  return tiktok.isBrandedContent && tiktok.privacy === 'SELF_ONLY'
    ? "Branded content on TikTok can't be private."
    : undefined;
};

const findYouTubeProblem = (youtube, connection, render) => {
  const title = getYouTubeTitle(youtube, render).trim();
  if (!title) {
    return 'Add a title for YouTube.';
  }
  if (youtube.isMadeForKids === null) {
    return 'Tell YouTube whether this video is made for kids.';
  }
  return findCharacterProblem(title, connection);
};

const findTimeProblem = (scheduledAt, post, now) => {
  const isUnchanged =
    post?.state === 'scheduled' &&
    Date.parse(post.scheduledAt) === scheduledAt.getTime();
  return isUnchanged || scheduledAt >= addMinutes(now, MIN_LEAD_MINUTES)
    ? undefined
    : `Pick a time at least ${MIN_LEAD_MINUTES} minutes from now.`;
};

/** Returns a message for each invalid field, in the form's order. */
export const findFormProblems = (
  values,
  {targets, render, creator, post, now},
) => {
  const findTarget = platform =>
    targets.find(target => target.platform === platform);
  const problems = {
    platforms: targets.length === 0 && 'Choose at least one account.',
    caption: targets
      .map(target =>
        findCaptionProblem(getCaption(values, target.platform), target),
      )
      .find(Boolean),
    scheduledAt: findTimeProblem(values.scheduledAt, post, now),
    tiktok:
      findTarget('tiktok') && findTikTokProblem(values.tiktok, creator, render),
    youtube:
      findTarget('youtube') &&
      findYouTubeProblem(values.youtube, findTarget('youtube'), render),
  };
  return Object.fromEntries(
    Object.entries(problems).filter(([, message]) => message),
  );
};

export const createPostRequest = (values, targets, render) => {
  const hasTarget = platform =>
    targets.some(target => target.platform === platform);
  const title = getYouTubeTitle(values.youtube, render);
  return {
    renderId: render.id,
    accountIds: targets.map(({account}) => account.id),
    caption: values.caption,
    captions: values.captions,
    options: {
      tiktok: hasTarget('tiktok') ? values.tiktok : null,
      youtube: hasTarget('youtube') ? {...values.youtube, title} : null,
    },
    scheduledAt: values.scheduledAt.toISOString(),
  };
};
