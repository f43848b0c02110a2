import { ESLint } from 'eslint';
import { describe, expect, it } from 'vitest';

const eslint = new ESLint();

async function getViolatedRules(filePath, source) {
  const [result] = await eslint.lintText(source, { filePath });
  return result.messages.map((message) => message.ruleId);
}

function lintComponent(jsx) {
  const source = `export function Example(): ReactElement { return ${jsx}; }`;
  return getViolatedRules('mobile/components/Example.tsx', `import { Ui } from './Ui'; ${source}`);
}

describe('import layers', () => {
  it.each([
    ['domain/src/example.ts', 'node:fs'],
    ['domain/src/example.ts', '@topstitch/server/createServer'],
    ['server/src/example.ts', '../../dev/demo/demoLogins'],
    ['server/src/example.ts', '@/store/hooks'],
    ['mobile/app/Example.tsx', '@test/builders'],
    ['mobile/app/Example.tsx', '@topstitch/server/createServer'],
    ['mobile/components/ui/Example.tsx', '@/app/App'],
    ['mobile/store/example.ts', '../hooks/useSession'],
    ['mobile/services/sync/example.ts', '@/store/createStore'],
    ['mobile/services/sync/example.ts', 'react'],
  ])('rejects %s importing %s', async (filePath, specifier) => {
    const rules = await getViolatedRules(filePath, `export { value } from '${specifier}';`);

    expect(rules).toEqual(['no-restricted-imports']);
  });

  it.each([
    ['a lower layer', 'mobile/store/example.ts', "export { value } from '@/services/sync/value';"],
    [
      'a type of a higher layer',
      'mobile/hooks/example.ts',
      "export type { T } from '@/app/types';",
    ],
    ['test/ in a test file', 'server/src/example.test.ts', "export { value } from '@test/value';"],
  ])('accepts an import of %s', async (_description, filePath, source) => {
    expect(await getViolatedRules(filePath, source)).toEqual([]);
  });
});

describe('built-ins that Hermes lacks', () => {
  it.each([
    ['domain/src/example.ts', '[2, 1].toSorted()'],
    ['mobile/utils/example.ts', 'Object.groupBy([1], String)'],
  ])('rejects in %s the call %s', async (filePath, call) => {
    const rules = await getViolatedRules(filePath, `export const value = ${call};`);

    expect(rules).toEqual(['no-restricted-properties']);
  });
});

describe('mobile components', () => {
  it.each([
    ['<Ui>Save</Ui>', 'i18next/no-literal-string'],
    ['<Ui>OK</Ui>', 'i18next/no-literal-string'],
    ['<Ui accessibilityLabel="Save" />', 'i18next/no-literal-string'],
    ['<Ui title={`${count} pieces`} />', 'i18next/no-literal-string'],
    [
      '<Ui>{rows.map((row) => <Ui key={row} placeholder="Code" />)}</Ui>',
      'i18next/no-literal-string',
    ],
    ['<Ui footer={<Ui label="Save" />} />', 'no-restricted-syntax'],
    ['<Ui color="#fff" />', 'no-restricted-syntax'],
    ["<Ui style={{ backgroundColor: 'rgba(0, 0, 0, 0.5)' }} />", 'no-restricted-syntax'],
    ["<Ui style={{ backgroundColor: 'white' }} />", 'no-restricted-syntax'],
    ['<Ui style={{ marginLeft: 8 }} />', 'no-restricted-syntax'],
    ["<Ui isVisible={Platform.OS === 'web'} />", 'no-restricted-syntax'],
    ['<Ui isVisible={__DEV__} />', 'no-restricted-syntax'],
  ])('rejects %s', async (jsx, expectedRule) => {
    expect(await lintComponent(jsx)).toEqual([expectedRule]);
  });

  it('accepts translated text beside punctuation and non-text props', async () => {
    const rules = await lintComponent(`<Ui icon="add" label={t('save')}>{t('a')} · {count}</Ui>`);

    expect(rules).toEqual([]);
  });
});
