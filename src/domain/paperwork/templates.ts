import { MAX_SHORT_TEXT_LENGTH } from '../fields/validation';
import type { NewFile } from '../files';
import { buildCreate, buildUpdate, type RecordMutation } from '../mutations';
import type { DocumentTemplate } from './outstanding';

/** An inactive intake template, named after its file, that follows `existing`. */
export function buildNewTemplate(
  file: Pick<NewFile, 'id' | 'name'>,
  pageCount: number,
  existing: readonly DocumentTemplate[],
): RecordMutation {
  const title = file.name
    .replace(/\.pdf$/i, '')
    .replace(/_/g, ' ')
    .trim();
  return buildCreate('documentTemplates', {
    name: Array.from(title || file.name)
      .slice(0, MAX_SHORT_TEXT_LENGTH)
      .join(''),
    fileId: file.id,
    pageCount,
    fields: [],
    active: false,
    order: Math.max(-1, ...existing.map(template => template.order)) + 1,
    purpose: 'intake',
    clientTypes: ['prenatal'],
  });
}

/** Renumbers the list, since templates that two devices added offline can share an order. */
export function buildReordering(
  templates: readonly DocumentTemplate[],
  fromIndex: number,
  toIndex: number,
): RecordMutation[] {
  const reordered = templates.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, templates[fromIndex]);
  return reordered.flatMap((template, order) =>
    template.order === order ? [] : [buildUpdate('documentTemplates', template, { order })],
  );
}
