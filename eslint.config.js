import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const UNTYPED = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '**/*.{js,cjs}'];

export default defineConfig(
  globalIgnores([
    'dist',
    'data*',
    'test-results',
    '.faults',
    '**/.expo',
    'apps/app/public',
    'apps/app/expo-env.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['apps/app/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['apps/app/{app,src}/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/app/app/**', 'apps/app/src/features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'Modal', 'Alert', 'Platform'],
          message: 'Screens are made from the kit.',
        },
        { name: 'lucide-react-native', message: 'Import each icon from lucide-react-native/icons/<name>.' },
      ],
    },
  },
  {
    files: UNTYPED,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
  },
);
