import { execFileSync } from 'node:child_process';

const IMPORTS = 'import/no-restricted-paths';
const COLOURS = 'no-restricted-syntax';

const CASES: [file: string, code: string, reported: string[]][] = [
  ['rules/x.ts', "import '@/stores/userData';", [IMPORTS]],
  ['rules/x.ts', "import '../stores/userData';", [IMPORTS]],
  ['rules/x.ts', "import 'react-native';", ['no-restricted-imports']],
  ['rules/x.ts', "import '@/types/pose';", []],
  ['app/x.ts', "import '@/stores/userData';", [IMPORTS]],
  ['components/poses/x.ts', "import '@/stores/userData';", [IMPORTS]],
  ['hooks/x.ts', "import '@/stores/userData';", []],
  ['components/ui/x.ts', "import '@/rules/days';", [IMPORTS]],
  ['components/poses/x.ts', "import '@/rules/days';", []],
  ['scripts/x.ts', "import '@/stores/userData';", [IMPORTS]],
  ['hooks/x.ts', "import '@/tests/support/timeZone';", [IMPORTS]],
  ['hooks/x.ts', 'export const x: any = 1;', ['@typescript-eslint/no-explicit-any']],
  [
    'hooks/x.ts',
    'export const x = () => 1;',
    ['@typescript-eslint/explicit-module-boundary-types'],
  ],
  ['components/ui/x.ts', "export const x = '#2563EB';", [COLOURS]],
  ['components/ui/x.ts', 'export const x = `rgba(0, 0, 0, ${0.5})`;', [COLOURS]],
  ['components/ui/x.ts', "export const x = { borderColor: 'red' };", [COLOURS]],
  ['theme.ts', "export const x = '#2563EB';", []],
];

// ESLint loads its configuration with import(), which Jest's sandbox lacks.
const LINT_CASES = `
  const eslint = new (require('eslint').ESLint)();
  const lint = async ([filePath, code]) =>
    (await eslint.lintText(code, { filePath }))[0].messages.map((message) => message.ruleId);
  const cases = JSON.parse(require('node:fs').readFileSync(0, 'utf8'));
  Promise.all(cases.map(lint)).then((results) => console.log(JSON.stringify(results)));`;

let results: string[][];

beforeAll(() => {
  const input = JSON.stringify(CASES);
  results = JSON.parse(execFileSync(process.execPath, ['-e', LINT_CASES], { input }).toString());
});

CASES.forEach(([file, code, reported], index) => {
  test(`${reported.length > 0 ? 'reports' : 'accepts'} ${code} in ${file}`, () => {
    expect(results[index]).toEqual(reported);
  });
});
