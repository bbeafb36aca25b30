// The real libraries, required because jest cannot run import().
jest.mock('@/utils/fileLibraries', () => ({
  loadXlsx: async () => require('xlsx'),
  loadJsZip: async () => require('jszip'),
}));
