/** Source directories, each of which may import only from those after it. */
const LAYERS = [
  'screens',
  'components',
  'contexts',
  'services',
  'reducers',
  'formatters',
  'analysis',
  'music',
  'domain',
];
const PLATFORM_INDEPENDENT_LAYERS = LAYERS.slice(LAYERS.indexOf('services'));
const ROOT_MODULES = ['App.tsx', 'theme.ts', 'navigation.ts'];
const TOOLING_DIRECTORIES = ['dev', 'scripts', 'test'];
const DEVICE_LIBRARIES = [
  'react-native-audio-record',
  'react-native-permissions',
  'react-native-linear-gradient',
  'react-native-bootsplash',
  '@react-native-async-storage/*',
  '@sayem314/react-native-keep-awake',
];

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: layer,
  from: [...LAYERS.slice(0, layerIndex), 'App.tsx'],
  message: `${layer}/ may import only from the layers below it.`,
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'vendor/', 'ios/', '!.*.js'],
  settings: { 'import/resolver': { typescript: true } },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: PLATFORM_INDEPENDENT_LAYERS,
            from: ROOT_MODULES,
            message: 'Only UI code may import the theme or the routes.',
          },
          {
            target: [...LAYERS, ...ROOT_MODULES, 'index.js', 'native/spec'],
            from: TOOLING_DIRECTORIES,
            message: 'Shipped code may not import development tooling.',
          },
          {
            target: [
              ...LAYERS.filter(layer => layer !== 'services'),
              'App.tsx',
            ],
            from: ['services/device', 'native'],
            message: 'Device adapters are passed in by the entry point.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['test/**'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['screens/**', 'components/**', 'contexts/**', 'App.tsx'],
      rules: {
        'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }],
      },
    },
    {
      files: PLATFORM_INDEPENDENT_LAYERS.map(layer => `${layer}/**`),
      excludedFiles: ['services/device/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              'react',
              'react-native*',
              '@react-native*/*',
              'styled-components*',
              '**/device/*',
              '**/native/*',
              ...DEVICE_LIBRARIES,
            ],
          },
        ],
      },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
    },
  ],
};
