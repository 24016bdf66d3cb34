import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import phoneMissing from './app/phone-missing.json' with { type: 'json' };

const tests = ['**/*.test.*', '**/test/**', 'e2e/**'];
const message = "The phone's JavaScript engine does not have this.";

function restrictedMember(name) {
  const path = name.split('.');
  const property = path.at(-1);
  return path.includes('prototype') ? { property, message } : { object: path[0], property, message };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['{app,dev,bench}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['api/**', 'app/index.ts', 'app/src/**'],
    ignores: ['app/src/adapters/browser/**', ...tests],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[...phoneMissing.globals, ...phoneMissing.lintOnly].map((name) => ({ name, message })),
      ],
      'no-restricted-properties': ['error', ...phoneMissing.members.map(restrictedMember)],
    },
  },
  {
    files: [...tests, '**/*.{js,cjs,mjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
