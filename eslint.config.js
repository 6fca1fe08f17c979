import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE = ['{contract,engine,server,app}/src/**/*.{ts,tsx}', 'app/App.tsx'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'out', 'data']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      // TypeScript finds undefined names in the source, and knows each platform's globals.
      'no-undef': 'off',
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  {
    files: ['app/{src/**/*,App}.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks, i18next },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['accessibilityLabel', 'aria-label', 'label', 'message', 'placeholder', 'title'],
          },
        },
      ],
    },
  },
  {
    // Metro, Babel and jest load these as CommonJS, and native modules that throw at import load on demand.
    files: ['app/*.{js,cjs}', 'app/test/**', 'app/src/services/**', '*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
