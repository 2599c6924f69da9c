import { ADDRESS_FIELDS } from '../../domain/collections/address';
import { findField } from '../../domain/collections/registry';
import { getLabClientId } from '../../domain/labs/commands';
import type { LabOrder } from '../../domain/labs/types';
import { flattenDocument } from '../../domain/paths';
import type { Client, CollectionName, Practice } from '../../domain/records';
import type { Formatter } from '../formatting/formatter';
import { listOrderedTests } from '../formatting/labs';
import type { PdfServices } from '../platform/fileServices';
import { DocumentWriter, type DocumentOptions, type LabelledValue } from './DocumentWriter';

const BLANK_LINE = '______________________________';

export interface Requisition {
  order: LabOrder;
  client: Client;
  practice: Practice;
  orderedBy: { name: string; npi?: string | null };
  /** In days, on the day of the order. */
  gestationalAge: number | null;
}

function describeFields(
  formatter: Formatter,
  collection: CollectionName,
  record: object,
  paths: readonly string[],
): LabelledValue[] {
  const values = flattenDocument(record);
  return paths.flatMap(path => {
    const field = findField(collection, path);
    return field && values[path]
      ? [
          {
            label: formatter.t(field.labelKey),
            value: formatter.formatFieldValue(field, values[path]),
          },
        ]
      : [];
  });
}

function describeAddress(formatter: Formatter, record: Client | Practice): LabelledValue[] {
  const values = flattenDocument(record);
  const parts = ADDRESS_FIELDS.map(field => values[field.path]).filter(Boolean);
  return parts.length > 0
    ? [{ label: formatter.t('requisition.address'), value: parts.join(', ') }]
    : [];
}

export async function buildRequisitionPdf(
  services: Pick<PdfServices, 'loadPdfFont'>,
  options: DocumentOptions,
  formatter: Formatter,
  { order, client, practice, orderedBy, gestationalAge }: Requisition,
): Promise<Uint8Array> {
  const { t } = formatter;
  const writer = await DocumentWriter.create(services, options);
  writer.addTitle(t(order.isUrgent ? 'requisition.urgentTitle' : 'requisition.title'));
  writer.addCallout([
    { label: t('labOrder.fields.orderNumber'), value: order.orderNumber },
    { label: t('requisition.clientId'), value: getLabClientId(client.id) },
  ]);
  writer.addParagraph(t('requisition.instruction'), 'label');

  writer.addHeading(t('requisition.patient'));
  writer.addValues([
    ...describeFields(formatter, 'clients', client, [
      'lastName',
      'firstName',
      'dob',
      'sex',
      'phone',
    ]),
    ...(gestationalAge === null
      ? []
      : [{ label: t('requisition.gestation'), value: formatter.formatGestation(gestationalAge) }]),
    ...describeAddress(formatter, client),
    ...describeFields(formatter, 'clients', client, ['payer']),
    ...(client.payer === 'insurance'
      ? describeFields(formatter, 'clients', client, ['insurerName', 'memberId'])
      : []),
  ]);

  writer.addHeading(t('labOrder.fields.tests'));
  for (const test of listOrderedTests(t, order)) {
    writer.addParagraph(`☒  ${test}`, 'strong');
  }

  writer.addHeading(t('requisition.specimen'));
  writer.addValues([
    ...describeFields(formatter, 'labOrders', order, ['orderedAt', 'labName', 'collectedAt']),
    ...(order.collectedAt ? [] : [{ label: t('labOrder.fields.collectedAt'), value: BLANK_LINE }]),
    ...describeFields(formatter, 'labOrders', order, ['isFasting', 'diagnosisCodes', 'notes']),
  ]);

  writer.addHeading(t('requisition.orderedBy'));
  writer.addValues([
    { label: t('user.fields.name'), value: orderedBy.name },
    ...(orderedBy.npi ? [{ label: t('requisition.npi'), value: orderedBy.npi }] : []),
    ...describeFields(formatter, 'practices', practice, ['name', 'onCallPhone']),
    ...describeAddress(formatter, practice),
  ]);
  writer.addParagraph(' ');
  writer.addValues([{ label: t('requisition.signature'), value: BLANK_LINE }]);
  return writer.save();
}
