/** `name` is the button's whole label, or a regular expression. */
const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

const pressButton = (scope, name) => getButton(scope, name).click();

const selectTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).click();

module.exports = {getButton, pressButton, selectTab};
