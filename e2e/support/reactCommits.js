/** Counts React's commits from the next page load on. */
const countReactCommits = page =>
  page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });

const getCommitCount = page => page.evaluate(() => window.commitCount);

module.exports = {countReactCommits, getCommitCount};
