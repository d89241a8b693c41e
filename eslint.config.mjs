import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories of src/ that each directory may import values from. */
const LAYER_DEPENDENCIES = {
  routes: ['screens', 'hooks', 'components', 'theme', 'i18n', 'domain'],
  screens: ['hooks', 'components', 'theme', 'i18n', 'domain'],
  hooks: ['runtime', 'store', 'networking', 'theme', 'i18n', 'domain'],
  runtime: ['store', 'networking', 'i18n', 'domain'],
  store: ['domain'],
  networking: ['store', 'domain'],
  components: ['theme', 'i18n'],
  theme: [],
  i18n: ['domain'],
  domain: [],
};

/** Libraries without a browser build. */
const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/netinfo',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-wifi-reborn',
];

const SOURCE_RESTRICTIONS = [
  {
    regex: '^(\\.\\./)+(dev|test)/',
    message: 'Source must not import dev/ or test/.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon by path: the barrel adds 2.3 MB of bytecode.',
  },
];

const NATIVE_RESTRICTIONS = [
  {
    group: NATIVE_LIBRARIES,
    message: 'Use NativeServices; only src/native/ imports this library.',
  },
  {
    regex: '/native/(?!NativeServices(Context)?$)',
    caseSensitive: true,
    message: 'Only index.js imports the adapters; use NativeServices.',
  },
];

const EXTRA_RESTRICTIONS = {
  hooks: [
    {
      regex: '/runtime/create',
      allowTypeImports: true,
      message: 'Hooks reach the runtime through its context.',
    },
  ],
  domain: [
    {
      regex: '^(react|@react|@tanstack/|axios$|zustand)|/native/',
      message: 'src/domain/ imports neither React nor I/O.',
    },
  ],
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...SOURCE_RESTRICTIONS, ...patterns] },
      ],
    },
  };
}

function restrictLayer([layer, dependencies]) {
  const forbiddenLayers = Object.keys(LAYER_DEPENDENCIES).filter(
    name => name !== layer && !dependencies.includes(name),
  );
  return restrictImports(
    [`src/${layer}/**`],
    [
      ...NATIVE_RESTRICTIONS,
      ...(EXTRA_RESTRICTIONS[layer] ?? []),
      {
        regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
        caseSensitive: true,
        allowTypeImports: true,
        message: `src/${layer}/ may import values only from [${dependencies.join(', ')}].`,
      },
    ],
  );
}

export default defineConfig(
  globalIgnores([
    '**/build/',
    '.dev/',
    'android/',
    'ios/',
    'server/',
    'playwright-report/',
    'test-results/',
    'src/networking/generated/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.js'],
    languageOptions: { globals: { process: 'readonly' } },
  },
  restrictImports(['src/native/**'], []),
  restrictImports(['src/*'], NATIVE_RESTRICTIONS),
  Object.entries(LAYER_DEPENDENCIES).map(restrictLayer),
);
