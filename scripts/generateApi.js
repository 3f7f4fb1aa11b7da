// Writes server/openapi.json from the route schemas, then the app's API types
// and field constraints from that file.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');

const SPEC_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'tools/api/generated';
const CONSTRAINT_KEYWORDS = [
  'default',
  'maxItems',
  'maxLength',
  'maximum',
  'minLength',
  'minimum',
];

const runCommand = commandLine => {
  const [command, ...args] = commandLine.split(' ');
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
};

/** Maps each value of `object` to an object, and drops the empty results. */
const mapNonEmptyValues = (object, mapValue) =>
  Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, mapValue(value, key)])
      .filter(([, value]) => Object.keys(value).length > 0),
  );

const getFieldConstraints = field => {
  // A nullable field lists its own type first in anyOf.
  const keywords = {...field.anyOf?.[0], ...field};
  return Object.fromEntries(
    CONSTRAINT_KEYWORDS.filter(name => Number.isFinite(keywords[name])).map(
      name => [name, keywords[name]],
    ),
  );
};

const getSchemaConstraints = ({properties = {}}, name) =>
  name.includes('Request')
    ? mapNonEmptyValues(properties, getFieldConstraints)
    : {};

runCommand('poetry -C server run flask --app dev.entry spec -o openapi.json');
runCommand(
  `npx openapi-typescript ${SPEC_PATH} --default-non-nullable=false -o ${OUTPUT_DIRECTORY}/schema.d.ts`,
);
const {schemas} = JSON.parse(fs.readFileSync(SPEC_PATH, 'utf8')).components;
fs.writeFileSync(
  `${OUTPUT_DIRECTORY}/constraints.json`,
  `${JSON.stringify(mapNonEmptyValues(schemas, getSchemaConstraints), null, 2)}\n`,
);
