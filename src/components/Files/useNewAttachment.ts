import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import {
  ATTACHMENT_FORM_FIELDS,
  type Attachment,
  type AttachmentCategory,
} from '../../domain/collections/files/attachments';
import { PDF_TYPE, buildNewFile, type NamedFile } from '../../domain/files';
import { buildCreate } from '../../domain/mutations';
import { useAction, type Action } from '../../hooks/useAction';
import { useFieldForm, type FieldForm } from '../Form/useFieldForm';

export interface AttachmentTarget {
  clientId: string;
  /** Fixes the category, which the form then does not ask for. */
  category?: AttachmentCategory;
}

interface NewAttachment {
  file: NamedFile | null;
  /** Also resets the form to the file's name and likely category. */
  setFile(file: NamedFile | null): void;
  form: FieldForm;
  saving: Action<[]>;
}

export function useNewAttachment(
  { clientId, category }: AttachmentTarget,
  onSaved: () => void,
): NewAttachment {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [file, setFile] = useState<NamedFile | null>(null);
  const form = useFieldForm({
    fields: ATTACHMENT_FORM_FIELDS.filter(field => !category || field.path !== 'category'),
    baseValues: {},
  });
  const saving = useAction(async () => {
    const values = await form.validate();
    if (!values || !file) {
      return;
    }
    const name = String(values.name);
    const newFile = buildNewFile({ ...file, name }, clientId);
    const attachment = buildCreate('attachments', {
      clientId,
      name,
      category: category ?? (values.category as AttachmentCategory),
      fileId: newFile.id,
      contentType: file.contentType as Attachment['contentType'],
      sizeBytes: file.bytes.length,
    });
    await workspace.writeWithFiles([newFile], [attachment]);
    onSaved();
  });

  return {
    file,
    form,
    saving,
    setFile(chosen) {
      const likely = category ?? (chosen?.contentType === PDF_TYPE ? 'outsideRecord' : 'photo');
      const name = (!category && chosen?.name) || t(`attachment.fields.categoryOptions.${likely}`);
      form.setValues({ name, category: likely });
      setFile(chosen);
    },
  };
}
