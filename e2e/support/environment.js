const path = require('node:path');

const {
  E2E_API_PORT = '8100',
  E2E_PREVIEW_PORT = '8181',
  DATABASE_URL = 'postgresql:///takelark_dev',
} = process.env;

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

const API_URL = `http://localhost:${E2E_API_PORT}`;

/** Keeps the tests' server apart from the development data. */
const SERVER_ENV = {
  DATABASE_URL: databaseUrl.href,
  REDIS_NAMESPACE: databaseUrl.pathname.slice(1),
  DATA_DIRECTORY: path.resolve(__dirname, '../../.data/e2e'),
  SCRATCH_DIRECTORY: path.resolve(__dirname, '../../.data/e2e/scratch'),
  PUBLIC_URL: API_URL,
};

module.exports = {
  API_PORT: E2E_API_PORT,
  API_URL,
  PREVIEW_PORT: E2E_PREVIEW_PORT,
  SERVER_ENV,
};
