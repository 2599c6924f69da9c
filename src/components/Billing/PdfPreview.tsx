import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Column } from '../common/Layout';
import { QueryState } from '../common/States';
import { PdfViewer } from '../Pdf/PdfViewer';

interface Props {
  label: string;
  /** The JSON values that the document depends on; a change builds it again. */
  inputs: readonly unknown[];
  buildPdf(): Promise<Uint8Array>;
}

export function PdfPreview({ label, inputs, buildPdf }: Props): ReactElement {
  const query = useQuery({
    queryKey: ['pdfPreview', label, ...inputs],
    queryFn: buildPdf,
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Column grow>
      <QueryState query={query}>{bytes => <PdfViewer bytes={bytes} label={label} />}</QueryState>
    </Column>
  );
}
