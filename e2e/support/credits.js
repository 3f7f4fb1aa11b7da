const setCredits = (owner, count) =>
  owner.callApi('POST', '/dev/store/credits', {userId: owner.userId, count});

const getTotalCredits = async owner =>
  (await owner.callApi('GET', '/credits')).totalCredits;

const setPurchaseOutcome = (page, outcome) =>
  page.evaluate(
    value => globalThis.devServices.billing.setOutcome(value),
    outcome,
  );

module.exports = {getTotalCredits, setCredits, setPurchaseOutcome};
