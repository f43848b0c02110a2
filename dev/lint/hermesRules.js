/** Built-ins that the type checker accepts and the phone's JavaScript engine lacks. */
const MISSING_BUILT_INS = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];

export const hermesRulesConfig = {
  files: ['{domain,mobile}/**'],
  rules: {
    'no-restricted-properties': [
      'error',
      ...MISSING_BUILT_INS.map((builtIn) => ({
        ...builtIn,
        message: 'Hermes does not implement it.',
      })),
    ],
  },
};
