import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { hermesRulesConfig } from './dev/lint/hermesRules.js';
import { importLayerConfigs } from './dev/lint/importLayers.js';
import { mobileRulesConfig } from './dev/lint/mobileRules.js';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['**/.output', 'data', '**/.expo', '{mobile,dev/phone}/{android,ios}']),
  js.configs.recommended,
  {
    files: ['{mobile,dev/browser,dev/phone,dev/printing}/**/*.{js,ts}', '**/*.tsx'],
    extends: [expoConfig],
    rules: {
      // tsc reports the same errors without parsing every dependency again.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [...importLayerConfigs, hermesRulesConfig],
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/constants/theme.ts', 'mobile/config/**'],
    extends: [mobileRulesConfig],
  },
);
