import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import type { RecordForm } from './useRecordForm';

/** Asks before a back gesture, the back button or the rail drops unsaved input. */
export function LeaveGuard({ form }: { form: RecordForm }): null {
  const navigation = useNavigation();
  useWatch({ control: form.hookForm.control });
  usePreventRemove(form.hasUnsavedChanges(), async ({ data }) => {
    if (await form.confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}
