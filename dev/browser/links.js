export const links = {
  openUrl: async url => window.location.assign(url),
  openSettings: async () =>
    console.info('A phone would open its Settings app.'),
};
