const BUILDER = 'Harbor Builders';

/** The addresses to sign in with. No mail leaves a local stack: `npm start` prints each code. */
export const TEST_LOGINS = {
  admin: 'admin@gateboard.test',
  foreman: 'foreman@gateboard.test',
  operator: 'operator@gateboard.test',
  escort: 'escort@gateboard.test',
};

/** Made-up people. The first owns the site. */
export const PEOPLE = [
  { name: 'Dana Ortiz', company: BUILDER, role: 'admin', login: 'admin' },
  { name: 'Marcus Webb', company: BUILDER, role: 'admin' },
  { name: 'Luis Romero', company: BUILDER, escorts: true, login: 'escort' },
  { name: 'Hannah Cole', company: BUILDER, escorts: true },
  { name: 'Owen Pratt', company: BUILDER, escorts: true },
  { name: 'Priya Nair', company: 'Skyhook Crane', operates: 'Crane 1', login: 'operator' },
  { name: 'Walt Jensen', company: 'Skyhook Crane', operates: 'Hoist' },
  { name: 'Sam Keller', company: 'Apex Mechanical', login: 'foreman' },
  { name: 'Renée Fontaine', company: 'Apex Mechanical' },
  { name: 'Tom Yang', company: 'Keystone Concrete', operates: 'Pump' },
  { name: 'Gloria Mendes', company: 'Keystone Concrete' },
  { name: 'Ada Brooks', company: 'Ironline Rebar' },
  { name: 'Viktor Hale', company: 'Ironline Rebar' },
  { name: 'José Peña', company: 'Northside Drywall' },
  { name: 'Carla Dunn', company: 'Northside Drywall' },
  { name: 'Imani Okafor', company: 'Brightwire Electric' },
  { name: 'Pete Sandoval', company: 'Brightwire Electric' },
  { name: 'Mei Tanaka', company: 'Clearview Glass' },
  { name: 'Rob Lindqvist', company: 'Clearview Glass' },
  { name: 'Frank Doyle', company: 'Delta Precast' },
  { name: 'Nadia Haddad', company: 'Redline Fire' },
  { name: 'Eli Grossman', company: 'Redline Fire' },
  { name: 'Bruno Costa', company: 'Granite Masonry', operates: 'Forklift' },
  { name: 'Tess Whitaker', company: 'Granite Masonry' },
  { name: 'Andre Baptiste', company: 'Trueflow Plumbing' },
];
