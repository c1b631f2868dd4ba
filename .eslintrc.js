const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const toolingImports = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Product code must not import dev/, test/ or bench/.',
};
const serverImports = {
  group: ['**/server/**', '@sightglass/server', 'node:*'],
  message:
    'Code that runs on the tablet must not import the server or Node.js modules.',
};
const appImports = {
  group: ['**/src/**', 'react', 'react-native*'],
  message: 'server/ and domain/ must not import the app.',
};
const nativeImports = {
  group: [
    '**/adapters/**',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-blob-util',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-live-audio-stream',
    'react-native-nitro-*',
    'react-native-passkey',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    'react-native-sound',
    'react-native-vision-camera',
  ],
  message:
    'Reach native-only libraries through useAdapters(); only index.js imports src/adapters/.',
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: [
    'android',
    'ios',
    'build',
    'test-results',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  rules: {
    curly: 'error',
    'no-shadow': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.cjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
    },
    {
      files: ['App.jsx', 'src/**'],
      rules: {
        'no-console': 'error',
        ...restrictImports(toolingImports, serverImports, nativeImports),
      },
    },
    {
      files: ['./index.js', 'src/adapters/**'],
      rules: restrictImports(toolingImports, serverImports),
    },
    {
      files: ['domain/**'],
      rules: restrictImports(toolingImports, serverImports, appImports),
    },
    {
      files: ['server/**'],
      rules: restrictImports(toolingImports, appImports),
    },
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**'],
      env: { node: true },
    },
    {
      files: ['dev/preview/**', 'test/e2e/**', 'bench/**'],
      env: { browser: true },
    },
  ],
};
