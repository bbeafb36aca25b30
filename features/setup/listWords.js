import { REQUEST_FIELD_ICONS } from '@/constants/labels';

export const LIST_WORDS = {
  gates: {
    title: 'Gates',
    one: 'gate',
    icon: REQUEST_FIELD_ICONS.gate_id,
    example: 'Gate A',
    about: 'Where trucks come in. Each gate gets its own lane on the calendar.',
  },
  equipment: {
    title: 'Equipment',
    one: 'equipment',
    icon: REQUEST_FIELD_ICONS.equipment_ids,
    example: 'Crane 1',
    about: 'The cranes, hoists, forklifts and pumps that trades share. Each gets its own lane.',
  },
  features: {
    title: 'Features of work',
    one: 'feature',
    icon: REQUEST_FIELD_ICONS.feature_id,
    example: 'Cast-in-place concrete',
    about: 'The definable features of work that a booking can be filed under.',
  },
};
