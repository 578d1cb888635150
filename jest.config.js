const node = {
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': '@swc/jest' },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...node, displayName: 'unit', roots: ['<rootDir>/test/unit'] },
    { ...node, displayName: 'phone', roots: ['<rootDir>/test/phone'] },
  ],
};
