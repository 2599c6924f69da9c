import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { PDF_TYPE, type NamedFile } from '../../domain/files';
import { useAction } from '../../hooks/useAction';
import { RADIUS } from '../../styles/theme';
import { Column } from '../common/Layout';

interface Props {
  file: NamedFile;
  /** Called with the cause when the PDF viewer cannot open the file. */
  onUnreadable(message: string): void;
}

/** A picture, or the first page of a PDF. */
export function FilePreview({ file, onUnreadable }: Props): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const refusal = useAction(async () => {
    const { loadSourcePdf } = await import('../../services/pdf/sourcePdf');
    const isProtected = (await loadSourcePdf(file.bytes)) === 'protectedPdf';
    onUnreadable(t(`files.problems.${isProtected ? 'passwordPdf' : 'damagedPdf'}`));
  });
  return (
    <Column background="background" style={styles.frame}>
      {file.contentType === PDF_TYPE ? (
        <PdfView bytes={file.bytes} onError={() => refusal.run()} isSinglePage />
      ) : (
        <PhotoPreview bytes={file.bytes} />
      )}
    </Column>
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
  frame: { height: 220, borderRadius: RADIUS.card, overflow: 'hidden' },
});
