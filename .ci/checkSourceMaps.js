const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|bench)\/|^\/src\/.*\.test\./;

for (const sourceMapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

  // The pattern would match nothing if the paths stopped being relative to the project root.
  assert.ok(sources.includes('/src/App.tsx'), `${sourceMapPath} does not list /src/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `${sourceMapPath} lists development code`);

  console.log(`${sourceMapPath}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
