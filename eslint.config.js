const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of src/, highest layer first. A layer never imports a layer above it. */
const LAYERS = [['screens'], ['components', 'modals', 'layout'], ['services'], ['sync', 'api'], ['platform', 'lib']];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'tests/**'];

/** Metro bundles everything that an entry point exports: lucide's alone adds 1.9 MB of bytecode. */
const LARGE_IMPORTS = [
  { name: 'lucide-react-native', message: "Import one icon: 'lucide-react-native/icons/pencil'." },
  { name: 'date-fns', message: "Import one function: 'date-fns/format'." },
  { name: 'date-fns/locale', message: "Import one locale: 'date-fns/locale/ko'." },
  { name: 'zod', message: "Import 'zod/v3'. Zod 4 bundles all of its locales and its compiler." },
  { name: '@hookform/resolvers/zod', message: "Use createFormResolver from '@/lib/formResolver'." },
].map((largeImport) => ({ ...largeImport, allowTypeImports: true }));

const COLOR_PATTERN = String.raw`/(^|\[|: ?)#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})($|[\];])|(rgb|hsl)a?\(\d/i`;

function restrictImports(files, higherDirectories = []) {
  const patterns = [
    { regex: String.raw`^(\.\.?/)+(dev|e2e)/`, message: 'Production code never imports dev/ or e2e/.' },
    ...higherDirectories.map((directory) => ({
      // The API's types have no code, so every layer may use them.
      regex: String.raw`^(@/|(\.\./)+)${directory}/(?!generated/types\.gen$)`,
      message: `src/${directory} is a higher layer than this file.`,
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: LARGE_IMPORTS, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'android',
    'ios',
    'server',
    'src/api/generated',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    // These rules resolve and parse every imported package, and the type checker reports the same errors.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // Playwright reads a fixture's dependencies from its destructured first parameter, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}']),
  ...LAYERS.map((directories, index) =>
    restrictImports(
      directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
      LAYERS.slice(0, index).flat(),
    ),
  ),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Color literals belong in src/theme.',
        },
      ],
    },
  },
]);
