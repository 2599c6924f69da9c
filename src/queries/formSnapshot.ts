import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useRegionalSettings } from '../contexts/RegionalContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { createId } from '../domain/ids';
import { flattenDocument } from '../domain/paths';
import type { CollectionName } from '../domain/records';
import { readFormDraft, type DraftKey, type FormDraft } from '../services/database/formDrafts';
import { readRecord } from '../services/database/recordQueries';
import { useLocalQuery } from './useLocalQuery';

export interface FormTarget {
  collection: CollectionName;
  /** Omit it for a new record. A derived id that has no record yet also opens a new one. */
  recordId?: string;
  /** The values of a new record. Without them, an unknown `recordId` is reported as missing. */
  defaults?: object;
  /** Separates forms over one collection, such as by episode or by kind of entry. */
  draftScope?: string;
}

/** The record as the form opened it. A later pull changes neither its values nor its version. */
export interface FormSnapshot extends Omit<FormDraft, 'inputs'> {
  collection: CollectionName;
  draftKey: DraftKey;
  restoredInputs?: FormDraft['inputs'];
}

/** Null when the record no longer exists. */
export function useFormSnapshot({
  collection,
  recordId,
  defaults,
  draftScope,
}: FormTarget): UseQueryResult<FormSnapshot | null> {
  const { profile } = useWorkspace();
  const { units } = useRegionalSettings();
  const defaultValues = flattenDocument(defaults ?? {});
  // The client is part of a new record's key, so its form draft never opens in another chart.
  const identity = recordId ?? `new:${defaultValues.clientId ?? ''}`;
  const draftKey = { userId: profile.userId, key: [collection, identity, draftScope].join(':') };
  return useLocalQuery({
    key: ['formSnapshot', useId(), draftKey],
    topics: [],
    async read(database): Promise<FormSnapshot | null> {
      const draft = await readFormDraft(database, draftKey);
      if (draft) {
        const { inputs, ...opened } = draft;
        return { ...opened, collection, draftKey, restoredInputs: inputs };
      }
      const record = recordId ? await readRecord(database, collection, recordId) : null;
      if (!record && recordId && !defaults) {
        return null;
      }
      return {
        collection,
        draftKey,
        units,
        recordId: recordId ?? createId(),
        isNew: !record,
        baseVersion: record?.version ?? 0,
        baseValues: record ? flattenDocument(record) : defaultValues,
      };
    },
  });
}
