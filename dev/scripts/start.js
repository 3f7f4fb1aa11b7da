// `npm run dev`: prepares the database, then runs the server and Metro.
const {spawnSync} = require('node:child_process');
const os = require('node:os');

const {listServerCommands, runCommands, runServerModule} = require('./server');

const {API_PORT = '8000', METRO_PORT = '8081', PUBLIC_URL} = process.env;

const PREREQUISITES = {
  'ffmpeg -version': 'FFmpeg is not installed. See README.md.',
  'fc-match --version': 'Fontconfig is not installed. See README.md.',
  'poetry --version': 'Poetry is not installed. See README.md.',
  'poetry -C server run python -c "import apiflask"':
    "The server's packages are missing. Run: poetry -C server install",
};

const checkPrerequisites = () => {
  for (const [command, message] of Object.entries(PREREQUISITES)) {
    if (spawnSync(command, {shell: true}).status !== 0) {
      console.error(message);
      process.exit(1);
    }
  }
};

/** Returns the address at which a phone on the same network reaches this computer. */
const getLanAddress = () =>
  Object.values(os.networkInterfaces())
    .flat()
    .find(({family, internal}) => family === 'IPv4' && !internal)?.address ??
  'localhost';

const env = {
  PUBLIC_URL: PUBLIC_URL ?? `http://${getLanAddress()}:${API_PORT}`,
  FLASK_RUN_RELOAD: 'true',
};

checkPrerequisites();
runServerModule('dev.database', env);
runServerModule('dev.demo.seed', env);
runCommands([
  ...listServerCommands({host: '0.0.0.0', port: API_PORT, env}),
  {
    name: 'app',
    command: `expo start dev --dev-client --port ${METRO_PORT}`,
    env: {EXPO_PUBLIC_API_PORT: API_PORT},
    // Metro keeps the terminal, for its QR code and key commands.
    raw: true,
  },
]);
