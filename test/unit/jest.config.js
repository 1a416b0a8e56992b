module.exports = {
  displayName: 'unit',
  rootDir: '../..',
  roots: ['<rootDir>/test/unit'],
  testEnvironment: 'node',
  // nanoid is published only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!nanoid/)'],
};
