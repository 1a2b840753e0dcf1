import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The directories of src/, from the top layer down. A layer imports no layer above it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'theme',
  'i18n',
  'services',
  'content',
  'domain',
];

const APP_RESTRICTIONS = [
  { regex: '^[./]+/(dev|test|e2e)/', message: 'The app must not import development code.' },
  { regex: '^[./]+/(services/)?native/', message: 'Only index.js imports the native adapters.' },
  {
    regex: '^(lucide-react-native|date-fns)$',
    allowTypeImports: true,
    message: 'Import the submodule, because Metro keeps unused exports.',
  },
];

const DOMAIN_RESTRICTION = {
  regex: '^(react|@react|@reduxjs|i18next)',
  message: 'src/domain is pure TypeScript.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...APP_RESTRICTIONS, ...patterns] }],
    },
  };
}

const layerConfigs = LAYERS.map((layer, layerIndex) =>
  restrictImports(
    [`src/${layer}/**`],
    [
      ...LAYERS.slice(0, layerIndex).map(upperLayer => ({
        regex: `^(\\.\\./)+${upperLayer}(/|$)`,
        allowTypeImports: true,
        message: `src/${layer} must not import src/${upperLayer}.`,
      })),
      ...(layer === 'domain' ? [DOMAIN_RESTRICTION] : []),
    ],
  ),
);

export default defineConfig(
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/'] },
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['App.tsx', 'src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.d.ts'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  restrictImports(['App.tsx'], []),
  layerConfigs,
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
