import shared from '../../../test-cases/paperwork.json';
import { isBoxBlocking } from './answers';
import { createBox, moveBox, resizeBox } from './boxes';
import { buildHistoryMutations, isHistoryDue } from './chartIntake';
import { deriveHealthHistoryId } from '../collections/history/healthHistories';
import { listHistorySections } from '../collections/history/questions';
import { createId } from '../ids';
import { listHistorySteps } from './historySteps';
import { listOutstandingDocuments } from './outstanding';
import { extendSignature, isSignatureComplete } from './signature';
import { buildReordering } from './templates';

const LETTER = { width: 612, height: 792 };
const BOX = { id: 'box', type: 'text', page: 0, x: 0.5, y: 0.5, w: 0.25, h: 0.125 };
const TODAY = '2026-03-01';

const buildStroke = pointCount => Array.from({ length: pointCount }, (_, x) => ({ x, y: 0 }));

function buildChart(history, episodes = []) {
  const client = { id: createId(), type: 'prenatal' };
  const healthHistories = [{ id: deriveHealthHistoryId(client.id), version: 4, ...history }];
  return { client, records: { healthHistories, episodes } };
}

test.each(shared.cases)('$name', ({ client, episodes, requests, documents, expectedIds }) => {
  const chart = {
    client: { type: 'prenatal', ...client },
    records: { episodes, documentRequests: requests, signedDocuments: documents },
  };
  const outstanding = listOutstandingDocuments(chart, shared.templates);
  expect(outstanding.map(({ template }) => template.id)).toEqual(expectedIds);
});

test('a new pregnancy makes the history due again', () => {
  const episodes = [{ id: 'second', status: 'active', createdAt: '2026-02-01T12:00:00.000Z' }];
  expect(isHistoryDue(buildChart({ completedAt: '2024-02-01T12:00:00.000Z' }, episodes))).toBe(
    true,
  );
});

test('a changed answer withdraws the review and writes no other answer', () => {
  const chart = buildChart({ answers: { diet: 'Vegan' }, reviewedAt: '2026-01-01T12:00:00.000Z' });
  const [{ payload }] = buildHistoryMutations(chart, { answers: { activity: 'Yoga' } }, '');
  expect(payload).toEqual({ answers: { activity: 'Yoga' }, source: 'kiosk', reviewedAt: null });
});

test('the steps ask every section that applies', () => {
  const client = { type: 'prenatal', lastName: 'Lane' };
  const sections = listHistorySteps(client, TODAY).flatMap(step => step.sections);
  expect(sections).toEqual(expect.arrayContaining(listHistorySections(client, TODAY)));
});

test('a newborn has no adult steps', () => {
  const steps = listHistorySteps({ type: 'newborn', lastName: 'Lane' }, TODAY);
  expect(steps.map(step => step.key)).toEqual([
    'about',
    'current',
    'medical',
    'medicines',
    'family',
  ]);
});

test.each([
  [9, false],
  [10, true],
])('a signature of %i points has isSignatureComplete=%s', (pointCount, expected) => {
  expect(isSignatureComplete([buildStroke(pointCount)])).toBe(expected);
});

test('a finger that does not move adds no point', () => {
  expect(extendSignature([[{ x: 5, y: 5 }]], { x: 5.2, y: 5 }).flat()).toHaveLength(1);
});

test('a partial signature blocks an optional box', () => {
  expect(isBoxBlocking({ ...BOX, type: 'signature' }, [buildStroke(3)])).toBe(true);
});

test('white space does not complete a required text', () => {
  expect(isBoxBlocking({ ...BOX, required: true }, '  ')).toBe(true);
});

test('a box stops at the edge of the page', () => {
  expect(moveBox(BOX, { x: 2, y: -2 })).toMatchObject({ x: 0.75, y: 0 });
});

test('resizing keeps a minimum size within the page', () => {
  expect(resizeBox(BOX, { x: 2, y: -2 }, LETTER)).toMatchObject({ w: 0.5, h: 10 / 792 });
});

test('a new box does not cover an existing one', () => {
  const box = createBox({ type: 'text', page: 0, center: { x: 0.6, y: 0.55 } }, LETTER, [BOX]);
  expect(box.y).toBeGreaterThan(BOX.y + BOX.h);
});

test('reordering separates templates that share an order', () => {
  const templates = ['a', 'b'].map(id => ({ id, version: 1, order: 0 }));
  expect(buildReordering(templates, 1, 0)).toMatchObject([
    { recordId: 'a', payload: { order: 1 } },
  ]);
});
