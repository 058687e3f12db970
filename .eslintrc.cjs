const missingInHermes = 'Hermes does not have it.';

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  parserOptions: {ecmaVersion: 2022},
  ignorePatterns: ['android', 'ios', 'build', 'data', 'web/dist', '!.*.cjs'],
  rules: {
    'no-shadow': 'error',
    'no-unused-vars': [
      'error',
      {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
    ],
  },
  overrides: [
    {
      files: [
        '{server,bench,e2e,scripts,testing,web}/**',
        'rules/**/*.test.js',
        '*.cjs',
      ],
      env: {node: true},
    },
    {files: ['e2e/**'], rules: {'react-hooks/rules-of-hooks': 'off'}},
    {files: ['*.web.js', '{web,e2e,bench}/**'], env: {browser: true}},
    {
      files: ['{src,rules}/**'],
      excludedFiles: ['*.test.js', '*.web.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'structuredClone',
            'TextDecoder',
            'crypto',
            'URL',
            'window',
            'document',
          ].map(name => ({name, message: missingInHermes})),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {property: 'toSorted'},
            {property: 'formatToParts'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Intl', property: 'PluralRules'},
            {object: 'Intl', property: 'RelativeTimeFormat'},
            {object: 'Intl', property: 'ListFormat'},
            {object: 'StyleSheet', property: 'absoluteFillObject'},
          ].map(ban => ({...ban, message: missingInHermes})),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.js'],
      rules: {'no-restricted-imports': ['error', {patterns: ['**/server/**']}]},
    },
    {
      files: ['server/**'],
      rules: {'no-restricted-imports': ['error', {patterns: ['**/src/**']}]},
    },
    {
      files: ['rules/**'],
      excludedFiles: ['*.test.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['**/src/**', '**/server/**', 'node:*', 'react*']},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "MemberExpression[object.name=/^(Date|Math)$/][property.name=/^(now|random)$/], NewExpression[callee.name='Date'][arguments.length=0]",
            message:
              'Rules read no clock or random number: both arrive in the op.',
          },
        ],
      },
    },
  ],
};
