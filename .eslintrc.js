const LAYERS_ABOVE_SERVICES = ['components', 'contexts', 'hooks', 'queries', 'routes', 'screens'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'server/', 'src/domain/generated/', 'test-results/', 'vendor/'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    // `== null` is the check for "not recorded", which is null or absent.
    eqeqeq: ['error', 'always', { null: 'ignore' }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: ['./src', './portal', './index.js'], from: './dev' },
          { target: './src/domain', from: './src', except: ['./domain'] },
          {
            target: './src/services/!(platform)/**',
            from: LAYERS_ABOVE_SERVICES.map(layer => `./src/${layer}`),
          },
          { target: ['./src/components', './src/hooks', './src/queries'], from: './src/screens' },
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser', env: { node: true } },
    {
      files: ['dev/bench/baseline/*.js'],
      env: { node: true },
      globals: { performance: 'readonly' },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import lucide-react-native/icons/<name>.',
          },
        ],
      },
    },
    { files: ['*.test.ts', '*.test.tsx'], rules: { 'import/no-restricted-paths': 'off' } },
  ],
};
