import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { statusAfterEdit } from '#rules/request';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useProject } from '@/store/project';
import { readValues } from './formValues';

/** The form's ways to save, under a word on what that does to an approval. `busy` and `onSave` name 'save' or 'approve'. */
export function SaveButtons({ form, original, label, busy, disabled, onSave }) {
  const project = useProject();
  const values = useWatch({ control: form.control });
  const status = original ? statusAfterEdit(original, readValues(values, project, original).fields ?? {}) : 'pending';
  const mayApprove = project.role === 'admin' && status !== 'approved' && !values.repeat;
  const way = (name) => ({ busy: busy === name, disabled, onPress: () => onSave(name) });

  return (
    <>
      {original?.status === 'approved' && status === 'pending' && (
        <Banner kind="warning" text="This change sends the booking back to pending." />
      )}
      <View className="flex-row gap-2">
        <Button main label={label} look={mayApprove ? 'soft' : 'strong'} className="flex-1" {...way('save')} />
        {mayApprove && <Button main label="Save and approve" className="flex-1" {...way('approve')} />}
      </View>
    </>
  );
}
