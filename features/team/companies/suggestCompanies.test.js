import { suggestCompanies } from './suggestCompanies';

const COMPANIES = ['Keystone Concrete', 'Apex Mechanical', 'Concrète & Co.'];

test.each([
  ['', COMPANIES],
  ['conc', ['Concrète & Co.', 'Keystone Concrete']],
  ['apexmech', ['Apex Mechanical']],
  ['APEX MECHANICAL, INC.', ['Apex Mechanical']],
  ['Apex Mechanical', []],
  ['Summit', []],
])('%p is offered %p', (typed, offered) => {
  expect(suggestCompanies(COMPANIES, typed)).toEqual(offered);
});
