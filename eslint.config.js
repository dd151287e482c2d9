const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from itself and the layers after it.
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/services', 'src/store', 'src/i18n', 'src/utils'];
const NOT_SHIPPED = ['tests', 'e2e', 'bench'];

// Each of these libraries has its traps handled in one place.
const LIBRARY_OWNERS = {
  'expo-notifications': 'src/services/device/notifier.js',
  'expo-calendar/legacy': 'src/services/device/deviceCalendar.js',
  'expo-file-system': 'src/services/device/backupFiles.js',
  'expo-sqlite': 'src/store/databaseFiles.js',
  '@react-native-async-storage/async-storage': 'src/store/preferences.js',
  luxon: 'src/utils/zones.js',
};

const restrictImports = (allowed) => [
  'error',
  ...Object.entries(LIBRARY_OWNERS)
    .filter(([name]) => name !== allowed)
    .map(([name, owner]) => ({ name, message: `Go through ${owner}.` })),
  { name: 'expo-calendar', message: 'Its class API has defects; see docs/calendar-sync.md.' },
  { name: '@expo/vector-icons', message: 'The package root ships every icon font.' },
  { name: '@expo-google-fonts/work-sans', message: 'The package root ships every weight.' },
];

// Node has these, so tests would pass and phones would crash.
const MISSING_ON_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['toSorted', 'groupBy', 'formatToParts', 'formatRange'].map((property) => ({ property })),
  { object: 'crypto', property: 'randomUUID' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map((rule) => ({ ...rule, message: 'Hermes or React Native lacks this.' }));

const LOCAL_TIME = '/^(get|set)(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$|^toLocale.*String$/';

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty': 'error',
      eqeqeq: 'error',
      curly: ['error', 'multi-line'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['app/**/*.js', 'src/**/*.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.map((target, index) => ({ target, from: [...LAYERS.slice(0, index), ...NOT_SHIPPED] })),
            { target: 'src/services/device', from: 'src/services', except: ['./device'] },
            {
              target: 'src/utils/rules',
              from: 'src/utils/clock.js',
              message: 'Rules take now and zone as arguments.',
            },
          ],
        },
      ],
      'no-restricted-imports': restrictImports(),
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=${LOCAL_TIME}]`,
          message: 'Hermes keeps a stale zone; use utils/zones.',
        },
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time through utils/clock.',
        },
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: 'Hermes lacks this on iOS.' },
      ],
    },
  },
  { files: ['src/utils/clock.js'], rules: { 'no-restricted-syntax': 'off' } },
  ...Object.entries(LIBRARY_OWNERS).map(([name, owner]) => ({
    files: [owner],
    rules: { 'no-restricted-imports': restrictImports(name) },
  })),
  {
    files: ['*.js', 'plugins/**', 'tests/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
