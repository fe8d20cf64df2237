import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// `npm run test:bundles` exports both bundles to this directory before it runs these tests.
const OUTPUT_DIRECTORY = 'dist';

function readOutputJson(relativePath: string) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** Returns the paths of the project's own files in the bundle of `platform`, from its source map. */
function listProjectSources(platform: string): string[] {
  const { bundle } = readOutputJson('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);
  return sources.filter(
    (path: string) => path.startsWith('/') && !path.startsWith('/node_modules/'),
  );
}

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const sources = listProjectSources(platform);

  test('contains the device services', () => {
    expect(sources).toContain('/src/services/device/index.ts');
  });

  test('contains only index.ts and app.json from outside src/', () => {
    expect(sources.filter((path) => !path.startsWith('/src/')).sort()).toEqual([
      '/app.json',
      '/index.ts',
    ]);
  });
});
