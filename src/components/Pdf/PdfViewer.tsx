import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { SIZE } from '../../styles/theme';
import { Button } from '../common/Button';
import { BoundedColumn } from '../common/Layout';
import { EmptyState } from '../common/States';

interface Props {
  /** Keep the array's identity stable: a new one loads the document again. */
  bytes: Uint8Array;
  /** The document's name, for screen readers. */
  label: string;
}

/** Every page of a PDF, scrolling and zoomable. It fills a parent that has a height. */
export function PdfViewer({ bytes, label }: Props): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const [failedBytes, setFailedBytes] = useState<Uint8Array | null>(null);
  if (failedBytes === bytes) {
    return (
      <EmptyState icon={FileX} title={t('pdfView.failed')} message={t('pdfView.failedMessage')}>
        <Button label={t('common.retry')} onPress={() => setFailedBytes(null)} />
      </EmptyState>
    );
  }
  return (
    <BoundedColumn $maxWidth={SIZE.formWidth} role="group" aria-label={label} style={styles.fill}>
      <PdfView bytes={bytes} onError={() => setFailedBytes(bytes)} />
    </BoundedColumn>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
