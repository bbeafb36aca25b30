export const TYPE_LABELS = { delivery: 'Delivery', crane: 'Crane pick', concrete: 'Concrete' };

export const STATUS_LABELS = {
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  completed: 'Completed',
  void: 'Void',
};

export const STATUS_ICONS = {
  pending: 'time-outline',
  approved: 'checkmark-circle',
  rejected: 'close-circle',
  completed: 'checkmark-done',
  void: 'ban',
};

export const ROLE_LABELS = { member: 'Member', admin: 'Admin' };

export const EQUIPMENT_KIND_LABELS = {
  crane: 'Crane',
  hoist: 'Hoist',
  forklift: 'Forklift',
  pump: 'Pump',
  other: 'Other',
};

export const UNIT_SYSTEM_LABELS = { metric: 'kg and m³', imperial: 'lb and yd³' };

export const REQUEST_FIELD_LABELS = {
  type: 'Type',
  title: 'Title',
  starts_at: 'Start',
  ends_at: 'End',
  gate_id: 'Gate',
  equipment_ids: 'Equipment',
  feature_id: 'Feature of work',
  escort_id: 'Escort',
  assignee_id: 'Assignee',
  company: 'Company',
  notes: 'Notes',
  load_description: 'Load',
  load_kg: 'Weight',
  mix_design: 'Mix',
  volume_m3: 'Volume',
};

export const REQUEST_FIELD_ICONS = {
  gate_id: 'enter-outline',
  equipment_ids: 'construct-outline',
  feature_id: 'layers-outline',
  escort_id: 'walk-outline',
  assignee_id: 'person-outline',
  company: 'business-outline',
  notes: 'document-text-outline',
  load_description: 'cube-outline',
  load_kg: 'barbell-outline',
  mix_design: 'flask-outline',
  volume_m3: 'beaker-outline',
};

/** Turns a table of labels into the options of a Segmented or a SelectField. */
export const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));
