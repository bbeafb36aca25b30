// The real screens, required because jest cannot run import().
jest.mock('@/features/reports/loadScreens', () => ({ loadScreens: async () => require('@/features/reports/screens') }));
