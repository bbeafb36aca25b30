import { useWatch } from 'react-hook-form';
import { statusAfterEdit } from '#rules/request';
import { Banner } from '@/components/Banner';
import { useProject } from '@/store/project';
import { readValues } from './formValues';

/** Says, before the save, that this edit costs the booking its approval. */
export function ReapprovalNote({ form, original }) {
  const { fields } = readValues(useWatch({ control: form.control }), useProject(), original);
  const losesApproval = original.status === 'approved' && fields && statusAfterEdit(original, fields) === 'pending';
  return losesApproval ? <Banner kind="warning" text="This change sends the booking back to pending." /> : null;
}
