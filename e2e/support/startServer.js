// Runs the API, the workers and beat on an empty database, for Playwright.
const {
  listServerCommands,
  runCommands,
  runServerModule,
} = require('../../dev/scripts/server');
const {API_PORT, SERVER_ENV} = require('./environment');

runServerModule('dev.database --reset', SERVER_ENV);
runCommands(
  listServerCommands({host: '127.0.0.1', port: API_PORT, env: SERVER_ENV}),
);
