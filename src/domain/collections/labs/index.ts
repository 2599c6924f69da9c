import {
  defineFields,
  listFields,
  type FormSection,
  type RecordRule,
} from '../../fields/definition';
import { FILE_REFERENCE } from '../../files';
import { classifyTest } from '../../labs/analytes';
import { needsReview } from '../../labs/results';
import type { LabReport, OrderableTest } from '../../labs/types';
import { CLINICAL_ROLES } from '../../roles';
import { defineCollection, type CollectionDefinition } from '../definition';

const ORDER_LABELS = 'labOrder.fields';
const REPORT_LABELS = 'labReport.fields';
const RESULT_LABELS = 'labResult.fields';

const ORDERABLE_TESTS: readonly OrderableTest[] = [
  'prenatalPanel',
  'bloodType',
  'bloodCount',
  'ferritin',
  'glucoseScreen',
  'glucoseTolerance',
  'hemoglobinA1c',
  'gbsCulture',
  'urineCulture',
  'chlamydiaGonorrhea',
  'syphilis',
  'thyroid',
  'preeclampsiaPanel',
  'bileAcids',
  'hcg',
  'cellFreeDna',
  'cervicalCytology',
  'newbornScreen',
  'bilirubin',
  'cordBloodType',
];

export const LAB_ORDER_SECTIONS: FormSection[] = [
  {
    fields: defineFields(ORDER_LABELS, {
      tests: { type: 'multiChoice', options: ORDERABLE_TESTS },
      otherTests: { type: 'text', width: 'full' },
      labName: { type: 'name' },
      diagnosisCodes: { type: 'text' },
      collectedAt: { type: 'dateTime' },
      isFasting: { type: 'boolean', width: 'narrow' },
      isUrgent: { type: 'boolean', width: 'narrow' },
      notes: { type: 'multiline' },
    }),
  },
];

export const LAB_REPORT_SECTIONS: FormSection[] = [
  {
    fields: defineFields(REPORT_LABELS, {
      title: { type: 'text', isRequired: true },
      labName: { type: 'name' },
      collectedAt: { type: 'dateTime', isRequired: true },
    }),
  },
];

export const LAB_RESULT_SECTIONS: FormSection[] = [
  {
    fields: defineFields(RESULT_LABELS, {
      test: { type: 'text', isRequired: true, width: 'full' },
      value: { type: 'text', isRequired: true, width: 'narrow' },
      unit: { type: 'url', width: 'narrow' },
      referenceRange: { type: 'text', width: 'narrow' },
      flag: { type: 'choice', options: ['N', 'H', 'L', 'A'] },
      isCritical: { type: 'boolean' },
      notes: { type: 'multiline' },
    }),
  },
];

const checkOrderHasTests: RecordRule = (values): ReturnType<RecordRule> =>
  values.otherTests || (Array.isArray(values.tests) && values.tests.length > 0)
    ? {}
    : { tests: { messageKey: 'labOrder.testsRequired' } };

function getReportStatus(report: LabReport): string {
  if (!report.clientId) {
    return 'unassigned';
  }
  return needsReview(report) ? 'unreviewed' : 'reviewed';
}

export const LABS_COLLECTIONS: readonly CollectionDefinition[] = [
  defineCollection({
    name: 'labOrders',
    labelKey: 'labOrder.name',
    writerRoles: CLINICAL_ROLES,
    rules: [checkOrderHasTests],
    fields: [
      ...defineFields(ORDER_LABELS, {
        orderNumber: { type: 'text' },
        orderedAt: { type: 'dateTime' },
        status: { type: 'choice', options: ['ordered', 'resulted', 'cancelled'] },
      }),
      ...listFields(LAB_ORDER_SECTIONS),
    ],
    getIndexValues: order => ({
      clientId: order.clientId,
      status: order.status ?? 'ordered',
      sortKey: order.orderedAt,
    }),
  }),
  defineCollection({
    name: 'labReports',
    labelKey: 'labReport.name',
    writerRoles: CLINICAL_ROLES,
    // An imported report is permanent, so a report keeps its client from being deleted.
    isDeletable: false,
    atomicGroups: [['reviewedRevision', 'reviewedAt', 'reviewedBy']],
    fields: [
      ...listFields(LAB_REPORT_SECTIONS),
      ...defineFields(REPORT_LABELS, {
        receivedAt: { type: 'dateTime' },
        orderNumber: { type: 'text' },
        accession: { type: 'text' },
        notes: { type: 'multiline' },
        visitId: { type: 'reference', collection: 'visits' },
        documentFileIds: FILE_REFERENCE,
        reviewedAt: { type: 'dateTime' },
        reviewedBy: { type: 'reference', collection: 'users' },
      }),
    ],
    getIndexValues: report => ({
      clientId: report.clientId,
      status: getReportStatus(report),
      sortKey: report.collectedAt ?? report.receivedAt,
    }),
  }),
  defineCollection({
    name: 'labResults',
    labelKey: 'labResult.name',
    writerRoles: CLINICAL_ROLES,
    fields: [
      ...defineFields(RESULT_LABELS, {
        collectedAt: { type: 'dateTime' },
        panel: { type: 'text' },
      }),
      ...listFields(LAB_RESULT_SECTIONS),
      ...defineFields(RESULT_LABELS, {
        rawFlag: { type: 'text' },
        status: {
          type: 'choice',
          options: ['preliminary', 'final', 'corrected', 'notObtained', 'deleted', 'wrongPatient'],
        },
        isSuperseded: { type: 'boolean' },
        labName: { type: 'text' },
        orderId: { type: 'text' },
      }),
    ],
    getIndexValues: result => ({
      clientId: result.clientId,
      parentId: result.reportId,
      status: classifyTest(result),
      sortKey: result.collectedAt ?? result.receivedAt,
    }),
  }),
  defineCollection({
    name: 'labChecks',
    labelKey: 'labCheck.name',
    writerRoles: [],
    isPaged: true,
    fields: defineFields('labCheck.fields', { checkedAt: { type: 'dateTime' } }),
    getIndexValues: () => ({}),
  }),
];
