module.exports = { projects: ['<rootDir>/test/unit', '<rootDir>/test/ios'] };
