const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'adapters', 'lib', 'types'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const SOURCE_RESTRICTIONS = [
  { group: ['@dev/*', '**/dev/*'], message: 'src/ must not import from dev/.' },
  {
    regex: '^(lucide-react-native|date-fns|@expo-google-fonts/quicksand)$',
    allowTypeImports: true,
    message: 'Import the subpath: the barrel module adds the whole package to the bundle.',
  },
];

function createLayerConfig(layer, layerIndex) {
  const forbiddenLayers = LAYERS.slice(0, layerIndex);
  if (layer === 'components') forbiddenLayers.push('stores', 'services', 'adapters');
  const layerRestrictions = forbiddenLayers.map((forbiddenLayer) => ({
    group: [`@/${forbiddenLayer}/*`],
    allowTypeImports: layer === 'components',
    message: `${layer}/ must not import from ${forbiddenLayer}/.`,
  }));
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...SOURCE_RESTRICTIONS,
            ...layerRestrictions,
            { group: ['../*'], message: 'Import from another directory through the @/ alias.' },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig(
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    '**/*.generated.ts',
    '**/*-env.d.ts',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg deprecates `x` and `y` as transforms, which also flags them as coordinates.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: TEST_FILES, extends: [typescriptEslint.configs.disableTypeChecked] },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: SOURCE_RESTRICTIONS }] },
  },
  LAYERS.map(createLayerConfig),
);
