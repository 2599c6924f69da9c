import { PDF_TYPE, copyToArrayBuffer } from '../../src/domain/files';
import type {
  HistoryUpdate,
  IntakeEntry,
  NewEntry,
  Signing,
} from '../../src/domain/paperwork/intake';
import type { Schemas } from '../../src/domain/records';
import type { ApiClient } from '../../src/services/api/client';
import { TRANSFER_TIMEOUT_MS } from '../../src/services/api/files';

export type Overview = Schemas['PortalOverview'];

export async function fetchOverview(api: ApiClient): Promise<Overview> {
  return (await api.get('/portal/overview')).data;
}

export async function sendHistoryUpdate(api: ApiClient, update: HistoryUpdate): Promise<void> {
  await api.post('/portal/history', update);
}

export async function sendEntry(api: ApiClient, entry: NewEntry): Promise<string> {
  return (await api.post<Schemas['CreatedEntry']>('/portal/entries', entry)).data.id;
}

export async function deleteEntry(api: ApiClient, { collection, id }: IntakeEntry): Promise<void> {
  await api.delete(`/portal/entries/${collection}/${id}`);
}

export async function downloadPdf(
  api: ApiClient,
  resource: 'templates' | 'documents',
  id: string,
): Promise<Uint8Array> {
  const response = await api.get<ArrayBuffer>(`/portal/${resource}/${id}/file`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}

export async function sendSigning(api: ApiClient, signing: Signing): Promise<void> {
  const { id, template, signerName, values, bytes } = signing;
  const request: Schemas['SigningRequest'] = { id, templateId: template.id, signerName, values };
  const form = new FormData();
  form.append('signing', JSON.stringify(request));
  form.append('file', new Blob([copyToArrayBuffer(bytes)], { type: PDF_TYPE }), 'signed.pdf');
  await api.post('/portal/documents', form, { timeout: TRANSFER_TIMEOUT_MS });
}
