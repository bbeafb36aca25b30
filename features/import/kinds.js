import { EQUIPMENT_KIND_LABELS, ROLE_LABELS } from '@/constants/labels';
import { LIST_WORDS } from '@/features/setup/listWords';
import { countOf, dotted } from '@/utils/format';

/** For each kind of import: its words, the screen that shows what it saved, and a row's name and detail. */
export const KINDS = {
  requests: {
    title: 'Bookings',
    icon: 'calendar-outline',
    about: 'A delivery log or look-ahead, with a title, a date and times in each row. Bookings arrive pending.',
    counted: (count) => countOf(count, 'booking'),
    afterwards: 'They are on the calendar as pending, and wait in Approvals.',
    next: { label: 'Open Approvals', screen: 'approvals' },
    describe: ({ title, company, gate, equipment }) => [title, dotted(company, gate, ...equipment)],
  },
  members: {
    title: 'People',
    icon: 'people-outline',
    about: 'A project directory, with an e-mail address in each row. Each person gets an invitation.',
    counted: (count) => countOf(count, 'invitation'),
    afterwards: 'Tell them to sign in to Gateboard with those addresses. The invitation waits for them there.',
    next: { label: 'Open Team', screen: 'team' },
    describe: ({ name, email, company, role }) => [name ?? email, dotted(name && email, company, ROLE_LABELS[role])],
  },
  gates: {
    title: 'Gates',
    icon: LIST_WORDS.gates.icon,
    about: 'A list of names. Each gate gets its own lane on the calendar.',
    counted: (count) => countOf(count, 'gate'),
    afterwards: 'The team can book them now.',
    next: { label: 'See the gates', screen: 'setup/gates' },
    describe: ({ name }) => [name],
  },
  equipment: {
    title: 'Equipment',
    icon: LIST_WORDS.equipment.icon,
    about: 'A list of cranes, hoists, forklifts and pumps, with a name and a kind in each row.',
    counted: (count) => countOf(count, 'piece of equipment', 'pieces of equipment'),
    afterwards: 'The team can book them now.',
    next: { label: 'See the equipment', screen: 'setup/equipment' },
    describe: ({ name, kind }) => [name, EQUIPMENT_KIND_LABELS[kind]],
  },
  features: {
    title: 'Features of work',
    icon: LIST_WORDS.features.icon,
    about: 'The definable features of work, with a name and a section code in each row.',
    counted: (count) => countOf(count, 'feature'),
    afterwards: 'Bookings can be filed under them now.',
    next: { label: 'See the features', screen: 'setup/features' },
    describe: ({ name, code }) => [name, code],
  },
};
