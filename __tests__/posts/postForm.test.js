import {
  findCaptionAdvice,
  formatCaptionCounter,
} from '../../tools/posts/contentRules';
import {
  createFormValues,
  createLastPost,
  createPostRequest,
  findFormProblems,
  listTargets,
} from '../../tools/posts/postForm';

const NOW = new Date(2027, 0, 8, 14, 10);
const RENDER = {
  id: 'render',
  title: 'Sourdough',
  durationMs: 95_000,
  sizeBytes: 1e6,
};
const CREATOR = {
  privacyOptions: ['PUBLIC_TO_EVERYONE', 'SELF_ONLY'],
  maxDurationMs: 180_000,
};

const createConnection = (platform, limits, status = 'active') => ({
  platform,
  isAvailable: true,
  account: {id: `${platform}-account`, status},
  limits: {
    minDurationMs: 0,
    maxDurationMs: 600_000,
    minSizeBytes: 0,
    maxSizeBytes: 1e9,
    maxCaptionLength: 2200,
    captionUnit: 'utf16',
    forbiddenCharacters: '',
    ...limits,
  },
});

const INSTAGRAM = createConnection('instagram', {
  maxHashtagCount: 30,
  advisedHashtagCount: 5,
  maxMentionCount: 20,
});
const TIKTOK = createConnection('tiktok');
const YOUTUBE = createConnection('youtube', {
  maxCaptionLength: 5000,
  captionUnit: 'utf8',
  forbiddenCharacters: '<>',
});
const FACEBOOK = createConnection('facebook', {maxDurationMs: 90_000});

const createValues = options =>
  createFormValues({connections: [], day: '2027-01-12', now: NOW, ...options});
const DEFAULT_VALUES = {...createValues(), caption: ''};

const listSelected = (values, connections) =>
  listTargets(values.excludedPlatforms, connections, RENDER);

/** Returns the initial values that follow a post with `changes`. */
const createNextValues = (changes, connections = [INSTAGRAM, TIKTOK]) =>
  createValues({
    connections: [INSTAGRAM, TIKTOK],
    lastPost: createLastPost({...DEFAULT_VALUES, ...changes}, connections, NOW),
  });

const findProblems = (target, changes, context) =>
  findFormProblems(
    {...DEFAULT_VALUES, ...changes},
    {targets: [target], render: RENDER, creator: CREATOR, now: NOW, ...context},
  );

describe('initial values', () => {
  test('an expired account is not selected', () => {
    const connections = [
      INSTAGRAM,
      createConnection('linkedin', {}, 'expired'),
    ];

    expect(listSelected(createValues({connections}), connections)).toEqual([
      INSTAGRAM,
    ]);
  });

  test('an account that is connected while the form is open is selected', () => {
    const values = createValues({connections: [{...INSTAGRAM, account: null}]});

    expect(listSelected(values, [INSTAGRAM])).toEqual([INSTAGRAM]);
  });

  test('a copy omits the accounts where the post may be live', () => {
    const connections = [INSTAGRAM, TIKTOK, YOUTUBE];
    const deliveries = [
      {platform: 'instagram', isSent: true},
      {platform: 'youtube', isSent: false},
    ];

    const values = createValues({connections, post: {options: {}, deliveries}});

    expect(listSelected(values, connections)).toEqual([YOUTUBE]);
  });
});

describe('the next post', () => {
  test('excludes the account that the owner excluded', () => {
    expect(
      createNextValues({excludedPlatforms: ['tiktok']}).excludedPlatforms,
    ).toEqual(['tiktok']);
  });

  test('includes an account that had expired and is reconnected', () => {
    const values = createNextValues({excludedPlatforms: ['tiktok']}, [
      createConnection('tiktok', {}, 'expired'),
    ]);

    expect(values.excludedPlatforms).toEqual([]);
  });

  test("keeps YouTube's choices without the title", () => {
    const youtube = {title: 'Rye', privacy: 'unlisted', isMadeForKids: false};

    expect(createNextValues({youtube}).youtube).toEqual({
      ...youtube,
      title: null,
    });
  });

  test('preselects nothing for TikTok', () => {
    const tiktok = {privacy: 'SELF_ONLY', isCommentAllowed: true};

    expect(createNextValues({tiktok}).tiktok).toMatchObject({
      privacy: null,
      isCommentAllowed: false,
    });
  });
});

describe('captions', () => {
  test.each([
    ['UTF-16 units', TIKTOK, '3 / 2,200'],
    ['UTF-8 bytes', YOUTUBE, '6 / 5,000'],
  ])('the counter can count %s', (_unit, connection, expectedText) => {
    expect(formatCaptionCounter('é🍞', [connection])).toBe(expectedText);
  });

  test('the shared counter follows the platform with the least room', () => {
    expect(formatCaptionCounter('麵'.repeat(1600), [TIKTOK, YOUTUBE])).toBe(
      '4,800 / 5,000',
    );
  });

  test.each([
    ['This caption is too long for TikTok.', TIKTOK, '🍞'.repeat(1101)],
    ["YouTube doesn't allow < or >.", YOUTUBE, 'We <3 bread'],
    ['Instagram allows up to 30 hashtags.', INSTAGRAM, '#été '.repeat(31)],
    ['Instagram allows up to 20 mentions.', INSTAGRAM, '@maya '.repeat(21)],
  ])('a caption is refused with "%s"', (expectedMessage, target, caption) => {
    expect(findProblems(target, {caption}).caption).toBe(expectedMessage);
  });

  test('an email address is not a mention', () => {
    expect(
      findProblems(INSTAGRAM, {caption: 'hi@example.com '.repeat(21)}),
    ).toEqual({});
  });

  test('an empty override replaces an invalid shared caption', () => {
    expect(
      findProblems(YOUTUBE, {caption: '<3', captions: {youtube: ''}}).caption,
    ).toBeUndefined();
  });

  test('a sixth hashtag gets a warning for Instagram', () => {
    expect(findCaptionAdvice('#a '.repeat(6), INSTAGRAM)).toMatch(
      'more than 5 hashtags',
    );
  });
});

describe('required choices', () => {
  test.each([
    ['Choose who can watch', {}],
    ['whether this promotes', {privacy: 'SELF_ONLY', isCommercial: true}],
    ["can't be private", {privacy: 'SELF_ONLY', isBrandedContent: true}],
  ])('TikTok is refused with "%s"', (expectedMessage, tiktok) => {
    expect(findProblems(TIKTOK, {tiktok}).tiktok).toMatch(expectedMessage);
  });

  test("a video over the TikTok creator's own limit is refused", () => {
    const creator = {...CREATOR, maxDurationMs: 60_000};

    expect(findProblems(TIKTOK, {}, {creator}).tiktok).toMatch('up to 1:00');
  });

  test("the YouTube title defaults to the video's", () => {
    expect(
      createPostRequest(DEFAULT_VALUES, [YOUTUBE], RENDER).options.youtube
        .title,
    ).toBe('Sourdough');
  });
});

test('a platform for which the video is too long is not a target', () => {
  expect(listTargets([], [INSTAGRAM, FACEBOOK], RENDER)).toEqual([INSTAGRAM]);
});

describe('a time nine minutes ahead', () => {
  const scheduledAt = new Date(2027, 0, 8, 14, 19);

  test('is refused for a new post', () => {
    expect(findProblems(INSTAGRAM, {scheduledAt}).scheduledAt).toMatch(
      'at least 10 minutes',
    );
  });

  test('is accepted for a post that already has it', () => {
    const post = {state: 'scheduled', scheduledAt: scheduledAt.toISOString()};

    expect(findProblems(INSTAGRAM, {scheduledAt}, {post})).toEqual({});
  });
});
