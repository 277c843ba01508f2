// A directory in src/ may import only from the directories after it in each chain.
const IMPORT_CHAINS = [
  ['navigation', 'screens', 'hooks', 'redux', 'services', 'utils'],
  ['navigation', 'screens', 'hooks', 'components', 'themes', 'utils'],
];

const layerZones = IMPORT_CHAINS.flatMap(chain =>
  chain.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: chain.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  })),
);

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'server/', 'generated-api.ts'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/order': ['error', { alphabetize: { order: 'asc' } }],
    'no-nested-ternary': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**/*.{ts,tsx}', './App.tsx', './index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {
                target: './src/components',
                from: ['./src/redux', './src/services'],
              },
              { target: '.', from: ['./dev', './test', './e2e'] },
            ],
          },
        ],
        'no-restricted-globals': ['error', 'window', 'document', 'navigator'],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                message:
                  'Import lucide-react-native/icons/<name>; the index adds 1.9 MB.',
                allowTypeImports: true,
              },
            ],
          },
        ],
      },
      plugins: ['@typescript-eslint'],
    },
  ],
};
