// Fails when the exported phone bundles contain dev tooling or tests. Export them with --source-maps first.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const mapPaths = globSync(`dist/_expo/static/js/${platform}/*.map`);
  const sources: string[] = mapPaths.flatMap((mapPath) => JSON.parse(readFileSync(mapPath, 'utf8')).sources);

  // This also proves that the paths have the form that the pattern expects.
  assert(sources.includes('/App.tsx'), `no source map of platform=${platform} lists /App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `the bundle of platform=${platform} contains dev tooling or tests`);
}
