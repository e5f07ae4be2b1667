module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,scripts}/**/*.test.{ts,tsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
  })),
  // The first test of a file also compiles every module that it imports.
  testTimeout: 60_000,
  maxWorkers: 2,
};
