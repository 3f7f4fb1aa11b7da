const {spawnSync} = require('node:child_process');

const {concurrently} = require('concurrently');

const POETRY_RUN = 'poetry -C server run';
const CELERY = `${POETRY_RUN} celery --app dev.entry:celery --quiet`;
const WORKER_CONCURRENCY = {
  media: 2,
  outbound: 2,
  prerender: 1,
  probe: 1,
  publishing: 2,
  writing: 1,
};

// On macOS, Objective-C and Kerberos abort in a forked worker without these.
const FORK_SAFETY_ENV = {
  OBJC_DISABLE_INITIALIZE_FORK_SAFETY: 'YES',
  PGGSSENCMODE: 'disable',
};

/** Runs a module of the server's to completion, and exits if it fails. */
const runServerModule = (moduleAndArgs, env) => {
  const {status} = spawnSync(`${POETRY_RUN} python -m ${moduleAndArgs}`, {
    shell: true,
    stdio: 'inherit',
    env: {...process.env, ...env},
  });
  if (status !== 0) {
    process.exit(1);
  }
};

const createWorkerCommand = ([queue, concurrency]) => {
  // Prerendering takes only the CPU time that other work leaves.
  const niceness = queue === 'prerender' ? 19 : 0;
  return {
    name: queue,
    command: `nice -n ${niceness} ${CELERY} worker --queues ${queue} --concurrency ${concurrency} --hostname ${queue}@%h --without-gossip --without-mingle`,
  };
};

/** Lists the API, a worker for each queue, and beat. */
const listServerCommands = ({host, port, env}) =>
  [
    {
      name: 'api',
      command: `${POETRY_RUN} flask --app dev.entry run --host ${host} --port ${port}`,
    },
    ...Object.entries(WORKER_CONCURRENCY).map(createWorkerCommand),
    {name: 'beat', command: `${CELERY} beat --scheduler celery.beat.Scheduler`},
  ].map(command => ({...command, env: {...FORK_SAFETY_ENV, ...env}}));

/** Runs `commands` until one of them exits, then stops the others. */
const runCommands = commands =>
  concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
  }).result.catch(() => {
    process.exitCode = 1;
  });

module.exports = {listServerCommands, runCommands, runServerModule};
