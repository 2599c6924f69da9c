import type { ReactElement } from 'react';
import { FeeSheet, PayerSheet } from '../../components/Billing/SetupSheets';
import { CriticalEventSheet } from '../../components/Chart/CriticalEventSheet';
import { PAYMENT_FIELDS } from '../../domain/collections/billing/ledger';
import {
  ALLERGY_FIELDS,
  MEDICATION_FIELDS,
  MEDICATION_STATUS_FIELDS,
} from '../../domain/collections/history/healthHistories';
import { PRIOR_PREGNANCY_FIELDS } from '../../domain/collections/history/priorPregnancies';
import { CHECKLIST_ITEM_FIELDS } from '../../domain/collections/labor/newborns';
import { LAB_RESULT_SECTIONS } from '../../domain/collections/labs';
import { listFields } from '../../domain/fields/definition';
import { deriveResultFlag } from '../../domain/labs/manualEntry';
import type { CollectionName, RecordOf } from '../../domain/records';
import { ROUTES, type AppNavigation } from '../../routes/types';
import { formatDrugName } from '../../services/formatting/visitDoses';
import {
  DrugSheet,
  FieldsSheet,
  LaborEntrySheet,
  StoredReminderSheet,
  type SheetProps,
} from './components/RecordSheets';

/** A record's form is a screen, or a sheet that opens over the Sync screen. */
export type RecordEditor<Name extends CollectionName> =
  | { openScreen(navigation: AppNavigation, record: RecordOf<Name>): void }
  | { renderSheet(props: SheetProps<Name>): ReactElement };

function openInbox(navigation: AppNavigation): void {
  navigation.navigate(ROUTES.tabs, { screen: ROUTES.inbox }, { pop: true });
}

/** Null for a collection that only the server writes. An addendum opens the record that it amends. */
export const RECORD_EDITORS: {
  [Name in Exclude<CollectionName, 'addenda'>]: RecordEditor<Name> | null;
} = {
  practices: { openScreen: navigation => navigation.navigate(ROUTES.practiceSettings) },
  users: null,
  devices: null,
  clients: {
    openScreen: (navigation, { id }) => navigation.navigate(ROUTES.clientForm, { clientId: id }),
  },
  episodes: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.episodeForm, { clientId, episodeId: id }),
  },
  visits: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.visit, { clientId, visitId: id }),
  },

  healthHistories: {
    openScreen: (navigation, { clientId }) => navigation.navigate(ROUTES.historyForm, { clientId }),
  },
  confidentialHistories: { renderSheet: props => <FieldsSheet {...props} /> },
  allergies: { renderSheet: props => <FieldsSheet {...props} fields={ALLERGY_FIELDS} /> },
  medications: {
    renderSheet: props => (
      <DrugSheet
        {...props}
        fields={[...MEDICATION_FIELDS, ...MEDICATION_STATUS_FIELDS]}
        getDrugName={(_, values) => String(values.name ?? '')}
      />
    ),
  },
  priorPregnancies: {
    renderSheet: props => <FieldsSheet {...props} fields={PRIOR_PREGNANCY_FIELDS} />,
  },
  visitDoses: { renderSheet: props => <DrugSheet {...props} getDrugName={formatDrugName} /> },
  criticalEvents: {
    renderSheet: ({ record, onClose }) => (
      <CriticalEventSheet eventId={record.id} onClose={onClose} />
    ),
  },
  careNotes: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.careNote, { clientId, noteId: id }),
  },

  labors: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.laborDetails, { clientId, laborId: id }),
  },
  laborEntries: { renderSheet: props => <LaborEntrySheet {...props} /> },
  postpartumRecords: {
    openScreen: (navigation, { clientId, laborId }) =>
      navigation.navigate(ROUTES.postpartumRecord, { clientId, laborId }),
  },
  newborns: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.newborn, { clientId, newbornId: id }),
  },
  newbornChecklistItems: {
    renderSheet: props => <FieldsSheet {...props} fields={CHECKLIST_ITEM_FIELDS} />,
  },
  transfers: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.transferForm, { clientId, transferId: id }),
  },
  hospitalOutcomes: {
    openScreen: (navigation, { clientId, transferId }) =>
      navigation.navigate(ROUTES.hospitalOutcome, { clientId, transferId }),
  },

  attachments: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.attachment, { clientId, attachmentId: id }),
  },
  documentTemplates: {
    openScreen: (navigation, { id }) =>
      navigation.navigate(ROUTES.templateEditor, { templateId: id }),
  },
  documentRequests: {
    openScreen: (navigation, { clientId }) =>
      navigation.navigate(ROUTES.clientRecord, { clientId, tab: 'documents' }),
  },
  signedDocuments: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.signedDocument, { clientId, documentId: id }),
  },
  messages: {
    openScreen: (navigation, { clientId }) =>
      clientId ? navigation.navigate(ROUTES.messageThread, { clientId }) : openInbox(navigation),
  },
  reviewItems: {
    openScreen: (navigation, { id }) => navigation.navigate(ROUTES.reviewItem, { itemId: id }),
  },
  reminders: { renderSheet: props => <StoredReminderSheet {...props} /> },

  labOrders: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.labOrder, { clientId, orderId: id }),
  },
  labReports: {
    openScreen: (navigation, { clientId, id }) =>
      clientId
        ? navigation.navigate(ROUTES.labReport, { clientId, reportId: id })
        : openInbox(navigation),
  },
  labResults: {
    renderSheet: props => (
      <FieldsSheet
        {...props}
        fields={listFields(LAB_RESULT_SECTIONS)}
        deriveValues={deriveResultFlag}
      />
    ),
  },
  labChecks: null,

  billingProfiles: { renderSheet: props => <FieldsSheet {...props} /> },
  billingProviders: { renderSheet: props => <FieldsSheet {...props} /> },
  payers: { renderSheet: ({ record, onClose }) => <PayerSheet payer={record} onClose={onClose} /> },
  fees: { renderSheet: ({ record, onClose }) => <FeeSheet feeId={record.id} onClose={onClose} /> },
  coverages: { renderSheet: props => <FieldsSheet {...props} /> },
  charges: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.charge, { clientId, chargeId: id }),
  },
  payments: {
    // A payment that the server has posted can only be voided.
    renderSheet: props => (
      <FieldsSheet {...props} fields={PAYMENT_FIELDS} isReadOnly={props.record.version > 0} />
    ),
  },
  claims: {
    openScreen: (navigation, { clientId, id }) =>
      navigation.navigate(ROUTES.claim, { clientId, claimId: id }),
  },
};
