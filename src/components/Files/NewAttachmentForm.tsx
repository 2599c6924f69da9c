import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import {
  ATTACHMENT_FORM_FIELDS,
  type Attachment,
  type AttachmentCategory,
} from '../../domain/collections/files/attachments';
import { PDF_TYPE, buildNewFile, type NamedFile } from '../../domain/files';
import { buildCreate } from '../../domain/mutations';
import { useAction } from '../../hooks/useAction';
import { RADIUS } from '../../styles/theme';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { FormSections } from '../Form/FormSections';
import { useFieldForm } from '../Form/useFieldForm';

export interface AttachmentTarget {
  clientId: string;
  /** Fixes the category, which the form then does not ask for. */
  category?: AttachmentCategory;
}

interface Props extends AttachmentTarget {
  file: NamedFile;
  onReplace(): void;
  onUnreadable(message: string): void;
  onSaved(): void;
}

export function NewAttachmentForm({ clientId, category, file, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { PdfView } = useServices();
  const isPdf = file.contentType === PDF_TYPE;
  const defaultCategory = category ?? (isPdf ? 'outsideRecord' : 'photo');
  const fields = ATTACHMENT_FORM_FIELDS.filter(field => !category || field.path !== 'category');
  const defaultName = t(`attachment.fields.categoryOptions.${defaultCategory}`);
  const form = useFieldForm({
    fields,
    baseValues: { name: (!category && file.name) || defaultName, category: defaultCategory },
  });

  const saving = useAction(async () => {
    const values = await form.validate();
    if (!values) {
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
    props.onSaved();
  });
  const refusal = useAction(async () => {
    const { loadSourcePdf } = await import('../../services/pdf/sourcePdf');
    const isProtected = (await loadSourcePdf(file.bytes)) === 'protectedPdf';
    props.onUnreadable(t(`files.problems.${isProtected ? 'passwordPdf' : 'damagedPdf'}`));
  });

  return (
    <>
      <Column background="background" style={styles.preview}>
        {isPdf ? (
          <PdfView bytes={file.bytes} onError={() => refusal.run()} isSinglePage />
        ) : (
          <PhotoPreview bytes={file.bytes} />
        )}
      </Column>
      <FormSections form={form} sections={[{ fields }]} onSubmit={saving.run} isPlain />
      <Row gap="sm" wrap>
        <Button label={t('attachment.replace')} variant="secondary" onPress={props.onReplace} />
        <Button label={t('common.save')} onPress={saving.run} isBusy={saving.isRunning} grow />
      </Row>
    </>
  );
}

function PhotoPreview({ bytes }: { bytes: Uint8Array }): ReactElement | null {
  const { t } = useTranslation();
  const { images } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['photoPreview', useId()],
    queryFn: () => images.createJpegUri(bytes),
    staleTime: Infinity,
  });
  return uri ? (
    <Image
      source={{ uri }}
      resizeMode="contain"
      aria-label={t('attachment.preview')}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

const styles = StyleSheet.create({
  preview: { height: 220, borderRadius: RADIUS.card, overflow: 'hidden' },
});
