const PRODUCTION_ENTRY = '/mobile/index.ts';

const FORBIDDEN_SOURCES = [
  /^\/(dev|test)\//,
  /^\/(mobile|domain)\/.*\.test\.tsx?$/,
  /\/node_modules\/react-native-web\//,
];

/** Checks a production bundle's `sources`, which are paths from the repository root. */
export function findBundleViolations(sources: string[]): string[] {
  // If the path format changed, no pattern would match and every bundle would pass.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    return [`the source map does not list the production entry ${PRODUCTION_ENTRY}`];
  }
  return sources
    .filter((source) => FORBIDDEN_SOURCES.some((pattern) => pattern.test(source)))
    .map((source) => `the production bundle contains ${source}`);
}
