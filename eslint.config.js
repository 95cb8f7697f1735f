const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const BASE_FEATURES = ['shipments', 'places', 'preferences'];

function forbidImports(target, from) {
  return { target, from };
}

const featureBoundaries = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  ...forbidImports(`src/features/${feature}`, 'src/features'),
  except: [feature, ...BASE_FEATURES.filter((baseFeature) => baseFeature !== feature)],
}));

const layerBoundaries = [
  forbidImports(['index.ts', 'src'], ['server', 'dev', 'test', 'bench']),
  forbidImports('server', ['src', 'dev', 'test', 'bench']),
  forbidImports('domain', ['src', 'server', 'dev', 'test', 'bench']),
  forbidImports('src/features', 'src/screens'),
  forbidImports(
    ['src/components', 'src/store', 'src/services', 'src/theme', 'src/utils'],
    ['src/features', 'src/screens'],
  ),
  forbidImports(['src/services', 'src/theme', 'src/utils'], ['src/components', 'src/store']),
];

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test/.output/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerBoundaries, ...featureBoundaries] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
);
