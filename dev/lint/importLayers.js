/** Matches an import from one of the top-level `directories`, by workspace name or relative path. */
function matchWorkspaces(...directories) {
  return `^(@topstitch/|(\\.\\./)+)(${directories.join('|')})([/-]|$)`;
}

/** Restricts value imports from `directories` of mobile/, by the `@/` alias or a relative path. */
function restrictMobileLayers(...directories) {
  return {
    regex: `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Imports run one way: app -> components, hooks -> store -> services -> domain.',
  };
}

const DEVELOPMENT_CODE = {
  regex: `^@test/|${matchWorkspaces('dev', 'test')}|^(react-native-web|expo-dev-client)(/|$)`,
  message: 'Product code must not import dev/, test/ or their dependencies.',
};

const SERVER_CODE = {
  regex: matchWorkspaces('server'),
  message: 'Code that both the app and the server need belongs in domain/.',
};

const MOBILE_CODE = { ...SERVER_CODE, regex: `^@/|${matchWorkspaces('mobile')}` };

const PLATFORM_APIS = {
  regex: '^(node:|react|expo)',
  message: 'domain/ runs on both Hermes and Node.js, so it imports no React, Expo or Node.js API.',
};

const REACT_IMPORT_RESTRICTION = {
  regex: '^react(-redux|-i18next)?$',
  allowTypeImports: true,
  message: 'Services contain no React code. Put it in hooks/ or components/.',
};

const UI_LAYERS = ['app', 'components', 'contexts', 'hooks'];

/** A later entry replaces an earlier one for the files that both match. */
const RESTRICTIONS_BY_GLOB = {
  'domain/**': [SERVER_CODE, MOBILE_CODE, PLATFORM_APIS],
  'server/**': [MOBILE_CODE],
  'mobile/**': [SERVER_CODE],
  'mobile/{components,contexts,hooks}/**': [SERVER_CODE, restrictMobileLayers('app')],
  'mobile/store/**': [SERVER_CODE, restrictMobileLayers(...UI_LAYERS)],
  'mobile/services/**': [
    SERVER_CODE,
    restrictMobileLayers(...UI_LAYERS, 'store'),
    REACT_IMPORT_RESTRICTION,
  ],
  'mobile/{constants,utils,services/device}/**': [
    SERVER_CODE,
    restrictMobileLayers(...UI_LAYERS, 'store'),
  ],
};

export const importLayerConfigs = Object.entries(RESTRICTIONS_BY_GLOB).map(([glob, patterns]) => ({
  files: [glob],
  rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
}));
