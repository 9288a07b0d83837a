module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/e2e/*.test.ts'],
  maxWorkers: 1,
  testTimeout: 120000,
};
