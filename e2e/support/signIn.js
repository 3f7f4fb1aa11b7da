const {randomUUID} = require('node:crypto');

const {createApiCaller, expect} = require('./fixtures');

const createEmail = () => `new-${randomUUID().slice(0, 8)}@example.com`;

const requestCode = async (page, email) => {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Email me a code'}).click();
};

const readMailedCode = async email => {
  const listMessages = () =>
    createApiCaller()('GET', `/dev/mail?recipient=${email}`);
  await expect.poll(listMessages).not.toEqual([]);
  return (await listMessages()).at(-1).body.match(/\d{6}/)[0];
};

const signIn = async (page, email) => {
  await requestCode(page, email);
  await page
    .getByRole('textbox', {name: 'Code'})
    .fill(await readMailedCode(email));
};

module.exports = {createEmail, readMailedCode, requestCode, signIn};
