import i18next from 'eslint-plugin-i18next';

/** Matches the names of props that hold user-visible text, such as `title` or `confirmLabel`. */
const TEXT_PROP = /(label|title|placeholder|hint|message|description|caption|text|^alt|^error)$/i;
const COLOR_LITERAL_PATTERN = /^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|(rgb|hsl)a?\()/i;
const COLOR_PROP = /(color|^fill|^stroke)$/i;
const COLOR_NAME = /^(white|black|red|green|blue|yellow|orange|navy|gr[ae]y)$/;
const PHYSICAL_SPACING_PROP = /^(margin|padding)(Left|Right)$/;

const RESTRICTED_SYNTAX = [
  {
    selectors: [
      `Literal[value=${COLOR_LITERAL_PATTERN}]`,
      `TemplateElement[value.raw=${COLOR_LITERAL_PATTERN}]`,
      `Property[key.name=${COLOR_PROP}] > Literal[value=${COLOR_NAME}]`,
      `JSXAttribute[name.name=${COLOR_PROP}] > Literal[value=${COLOR_NAME}]`,
    ],
    message: 'Import colors from constants/theme.ts.',
  },
  {
    selectors: [`Property[key.name=${PHYSICAL_SPACING_PROP}]`],
    message: 'Use the Start or End property, which mirrors in right-to-left layouts.',
  },
  {
    selectors: [
      "BinaryExpression > Literal[value='web']",
      "SwitchCase > Literal[value='web']",
      "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
      "Identifier[name='__DEV__']",
    ],
    message: 'mobile/ has no web or development branches. Inject the difference in AppServices.',
  },
  {
    // no-literal-string skips all JSX inside other props, such as `renderItem` and `footer`.
    selectors: [
      'JSXAttribute JSXText[value=/[a-z]/i]',
      `JSXAttribute JSXAttribute[name.name=${TEXT_PROP}] > Literal[value=/[a-z]/i]`,
    ],
    message: 'Translate user-visible text with t().',
  },
];

export const mobileRulesConfig = {
  plugins: { i18next },
  rules: {
    'i18next/no-literal-string': [
      'error',
      {
        mode: 'jsx-only',
        message: 'Translate user-visible text with t()',
        'should-validate-template': true,
        'jsx-attributes': { include: [TEXT_PROP] },
        'object-properties': { include: [TEXT_PROP] },
        callees: { include: ['map'] },
        words: { exclude: [/^\P{L}*$/u] },
      },
    ],
    'no-restricted-syntax': [
      'error',
      ...RESTRICTED_SYNTAX.map(({ selectors, message }) => ({
        selector: selectors.join(', '),
        message,
      })),
    ],
  },
};
