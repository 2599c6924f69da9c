import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { DetailHeader } from '../../../components/common/Headers';
import { Screen } from '../../../components/common/Screen';
import { PdfViewer } from '../../../components/Pdf/PdfViewer';
import type { LoadedTemplate } from '../../../components/Pdf/useTemplatePdf';
import { SigningView } from '../../../components/Signing/SigningView';
import { useSigningForm } from '../../../components/Signing/useSigningForm';
import type { IntakeTemplate } from '../../../domain/paperwork/intake';
import { useAction } from '../../../hooks/useAction';
import { useBackButton } from '../../../hooks/useBackButton';

const SAMPLE_BIRTH_DATE = '1994-03-04';

interface Props {
  template: IntakeTemplate;
  loaded: LoadedTemplate;
  onClose(): void;
}

/** The signing page as a client gets it, and the PDF that results. Nothing is stored. */
export function TemplatePreview({ template, loaded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSigningForm(template, loaded, {
    type: 'prenatal',
    lastName: t('template.sampleName'),
    dob: SAMPLE_BIRTH_DATE,
  });
  const [result, setResult] = useState<Uint8Array | null>(null);
  const finish = useAction(async () => setResult((await form.buildSigning()).bytes));
  useBackButton(onClose);

  const header = (
    <DetailHeader title={template.name} subtitle={t('template.previewHint')} onBack={onClose} />
  );
  const closeButton = (
    <Button label={t('template.closePreview')} variant="secondary" onPress={onClose} grow />
  );
  if (result) {
    return (
      <Screen header={header} footer={closeButton}>
        <PdfViewer bytes={result} label={template.name} />
      </Screen>
    );
  }
  return (
    <SigningView
      header={header}
      pdf={loaded.pdf}
      form={form}
      finish={finish}
      leaveButtons={closeButton}
    />
  );
}
