export const GATES = ['Gate A', 'Gate B'];

export const EQUIPMENT = { 'Crane 1': 'crane', Hoist: 'hoist', Forklift: 'forklift', Pump: 'pump' };

/** Each company's feature of work, as [code, name]. */
export const FEATURES = {
  'Keystone Concrete': ['03 30 00', 'Cast-in-place concrete'],
  'Ironline Rebar': ['03 20 00', 'Reinforcing'],
  'Delta Precast': ['03 40 00', 'Precast stairs'],
  'Granite Masonry': ['04 20 00', 'Block walls'],
  'Clearview Glass': ['08 44 00', 'Curtain wall'],
  'Northside Drywall': ['09 21 00', 'Partitions'],
  'Redline Fire': ['21 13 00', 'Sprinklers'],
  'Trueflow Plumbing': ['22 10 00', 'Plumbing'],
  'Apex Mechanical': ['23 70 00', 'Air handling'],
  'Brightwire Electric': ['26 20 00', 'Power distribution'],
};

const delivery = (title, company, minutes, gate, equipment, notes) => ({
  type: 'delivery',
  title,
  company,
  minutes,
  gate,
  equipment,
  notes,
});
const pick = (title, company, minutes, gate, load_description, pounds) => ({
  type: 'crane',
  title,
  company,
  minutes,
  gate,
  equipment: 'Crane 1',
  load_description,
  pounds,
});
const pour = (title, minutes, mix_design, yards) => ({
  type: 'concrete',
  title,
  company: 'Keystone Concrete',
  minutes,
  gate: 'Gate B',
  equipment: 'Pump',
  mix_design,
  yards,
});

/** What gets booked on a concrete tower. `{n}` is the level that the work has reached. */
export const POURS = [
  pour('Level {n} deck pour', 270, '5,000 psi, 3/4 in stone', 180),
  pour('Level {n} columns', 180, '8,000 psi, self-consolidating', 54),
  pour('Stair 2 landings', 105, '4,000 psi, pea gravel', 12.5),
];

export const OTHER_WORK = [
  delivery(
    'Drywall, level {n}',
    'Northside Drywall',
    75,
    'Gate A',
    'Hoist',
    '48 ft flatbed. Stock the east corridor first.',
  ),
  delivery('Metal studs', 'Northside Drywall', 60, 'Gate B', 'Hoist'),
  delivery(
    'Curtain wall crates',
    'Clearview Glass',
    75,
    'Gate A',
    'Forklift',
    'Keep the crates upright. Laydown is by the north fence.',
  ),
  delivery(
    'Switchgear',
    'Brightwire Electric',
    90,
    'Gate B',
    'Forklift',
    'Must stay dry. Straight to the electrical room.',
  ),
  delivery('Conduit and wire', 'Brightwire Electric', 45, 'Gate A'),
  delivery('Sprinkler pipe', 'Redline Fire', 60, 'Gate A', 'Forklift'),
  delivery('Block pallets', 'Granite Masonry', 90, 'Gate B', 'Forklift'),
  delivery('Ductwork, level {n}', 'Apex Mechanical', 60, 'Gate B', 'Hoist'),
  delivery('Cast iron risers', 'Trueflow Plumbing', 45, 'Gate B', 'Hoist'),
  delivery('Dumpster swap', 'Harbor Builders', 30, 'Gate A'),
  pick('Rebar bundles', 'Ironline Rebar', 75, 'Gate A', '#8 bar, 6 bundles', 9600),
  pick('Column forms', 'Keystone Concrete', 90, undefined, 'Gang forms', 3800),
  pick('Air handler {n}', 'Apex Mechanical', 60, 'Gate A', 'Packaged unit', 4500),
  pick('Stair flights', 'Delta Precast', 75, 'Gate A', 'Precast flights', 7200),
  pick('Fly tables to level {n}', 'Keystone Concrete', 120, undefined, 'Deck tables', 5200),
];
