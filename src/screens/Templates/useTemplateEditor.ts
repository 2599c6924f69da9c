import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldForm, useFormValues, type FieldForm } from '../../components/Form/useFieldForm';
import { useShowAlert } from '../../contexts/AlertContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { TEMPLATE_SETTINGS_FIELDS } from '../../domain/collections/paperwork';
import { buildDelete, buildUpdate } from '../../domain/mutations';
import type { TemplateBox } from '../../domain/paperwork/boxes';
import type { DocumentTemplate } from '../../domain/paperwork/outstanding';
import { pickChangedValues } from '../../domain/paths';
import { useAction, type Action } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { isTemplateInUse } from '../../services/database/paperworkQueries';
import { UserFacingError } from '../../services/formatting/errors';

export interface TemplateEditor {
  form: FieldForm;
  name: string;
  boxes: TemplateBox[];
  /** Adds the box, or replaces the one with its id. */
  putBox(box: TemplateBox): void;
  removeBox(boxId: string): void;
  saving: Action<[{ activates: boolean }]>;
  deletion: Action<[]>;
}

/** Edits stay on this screen until they are saved, so a client never meets a half-made page. */
export function useTemplateEditor(
  template: DocumentTemplate,
  onInvalidSettings: () => void,
): TemplateEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const showAlert = useShowAlert();
  const confirmDiscard = useConfirmDiscard();
  const [boxes, setBoxes] = useState(template.fields);
  const [isClosing, setIsClosing] = useState(false);
  const form = useFieldForm({ fields: TEMPLATE_SETTINGS_FIELDS, baseValues: template });
  const values = useFormValues(form);
  const changes = pickChangedValues(template, {
    ...values,
    active: values.active === true,
    fields: boxes,
  });

  usePreventRemove(Object.keys(changes).length > 0 && !isClosing, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  const saving = useAction(async ({ activates }: { activates: boolean }) => {
    if (!(await form.validate())) {
      onInvalidSettings();
      return;
    }
    if ((activates || values.active) && !boxes.some(box => box.required)) {
      throw new UserFacingError(t('template.problems.needsRequiredBox'));
    }
    const patch = activates ? { ...changes, active: true } : changes;
    if (Object.keys(patch).length > 0) {
      await workspace.write([buildUpdate('documentTemplates', template, patch)]);
    }
    setIsClosing(true);
  });
  const deletion = useAction(async () => {
    if (await isTemplateInUse(workspace.database, template.id)) {
      await showAlert({ title: t('deletion.blockedTitle'), message: t('template.inUse') });
      return;
    }
    const options = { title: t('template.deleteTitle'), confirmLabel: t('common.delete') };
    if (await showAlert({ ...options, isDestructive: true })) {
      await workspace.write([buildDelete('documentTemplates', template)]);
      setIsClosing(true);
    }
  });

  return {
    form,
    name: String(values.name ?? template.name),
    boxes,
    putBox: box =>
      setBoxes(current =>
        current.some(({ id }) => id === box.id)
          ? current.map(other => (other.id === box.id ? box : other))
          : [...current, box],
      ),
    removeBox: boxId => setBoxes(current => current.filter(({ id }) => id !== boxId)),
    saving,
    deletion,
  };
}
