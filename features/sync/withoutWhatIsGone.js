/** Whether a write was refused because a gate, equipment, feature or person that it names has left the site. */
export const namesWhatIsGone = ({ failure, args }) => failure.details?.reason === 'unavailable' && Boolean(args.fields);

/** The changes that take that out of the write. `inService` resolves to those of some equipment ids that can stay. */
export async function withoutWhatIsGone({ failure, args, patch, creates }, inService) {
  const { field } = failure.details;
  const left = { [field]: field === 'equipment_ids' ? await inService(args.fields.equipment_ids) : null };
  return {
    args: { ...args, fields: { ...args.fields, ...left } },
    patch: patch && { ...patch, ...left },
    creates: creates?.map((request) => ({ ...request, ...left })),
  };
}
