const {AxeBuilder} = require('@axe-core/playwright');
const {expect} = require('@playwright/test');

const PHONE_SIZES = [
  {width: 320, height: 568},
  {width: 430, height: 932},
  {width: 390, height: 844},
];
const LARGE_TEXT_SCALE = 1.3;
const ANIMATION_DURATION_MS = 350;
// These rules concern a web page and its keyboard focus, which a phone app does not have.
const WEB_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
  'aria-hidden-focus',
  'video-caption',
];

const listAccessibilityViolations = async page => {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
};

/** Runs in the page. Scales text as a phone's text size setting does, and returns the inverse. */
const scaleText = scale => {
  const textElements = [
    ...document.querySelectorAll('[dir="auto"], input, textarea'),
  ].filter(
    element =>
      !element.closest('[data-testid="teleprompter"]') &&
      !getComputedStyle(element).fontFamily.includes('ionicons'),
  );
  const animations = textElements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return element.animate(
      {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      },
      {fill: 'forwards'},
    );
  });
  return () => animations.forEach(animation => animation.cancel());
};

const writeScreenshot = async (page, directory, name) => {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({path: `screenshots/${directory}/${name}.png`});
};

const writeScreenshots = async (page, name) => {
  const originalSize = page.viewportSize();
  for (const size of PHONE_SIZES) {
    await page.setViewportSize(size);
    await writeScreenshot(page, `${size.width}x${size.height}`, name);
  }
  const restoreHandle = await page.evaluateHandle(scaleText, LARGE_TEXT_SCALE);
  await writeScreenshot(page, 'large-text', name);
  await restoreHandle.evaluate(restoreText => restoreText());
  await page.setViewportSize(originalSize);
};

/** Checks the screen's accessibility. With SCREENSHOTS set, also saves it at each phone size and with large text. */
const captureScreen = async (page, name) => {
  if (process.env.SCREENSHOTS) {
    await writeScreenshots(page, name);
  }
  // Polled, because text that is still fading in has too little contrast.
  await expect
    .poll(() => listAccessibilityViolations(page), {
      message: `Accessibility of ${name}`,
      timeout: 20_000,
    })
    .toEqual([]);
};

module.exports = {captureScreen};
