module.exports = {
  // The two slow suites, the bundle and the entry point, run side by side.
  maxWorkers: 2,
  projects: ['<rootDir>/test/unit', '<rootDir>/test/ios'],
};
