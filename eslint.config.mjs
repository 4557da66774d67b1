import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**', 'e2e/**', 'bench/app/**'];
const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];

const noDev = {regex: '^(\\.\\.?/)+dev/', message: 'Only tests and benchmarks import dev/.'};

const appImports = (...patterns) => [
  'error',
  {
    paths: [
      {name: '@patli/domain/api', allowTypeImports: true, message: 'It would bundle zod.'},
      {name: 'lucide-react-native', allowTypeImports: true, message: 'Import one icon file.'},
      {name: 'date-fns', allowTypeImports: true, message: 'Import one function file.'},
    ],
    patterns: [noDev, ...patterns],
  },
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  files: [`src/${layer}/**`],
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': appImports({
      regex: `^(\\.\\./)+(${LAYERS.slice(0, index + 1).join('|')})/`,
      message: `Imports run one way: ${LAYERS.join(' → ')} → domain.`,
    }),
  },
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/build', '**/test-results', '**/playwright-report', 'vendor']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {files: ['*.config.js', ...TESTS], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {files: TESTS, languageOptions: {globals: globals.jest}},
  {
    files: ['src/**', 'backoffice/src/**', '**/*.tsx'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['domain/**', 'server/**', 'backoffice/**'],
    ignores: TESTS,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns: [noDev]}]},
  },
  {
    files: ['index.js', 'App.tsx', 'src/app/**'],
    ignores: TESTS,
    rules: {'@typescript-eslint/no-restricted-imports': appImports()},
  },
  layerRules,
);
