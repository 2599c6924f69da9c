import { PDFDocument } from 'pdf-lib';
import { SAMPLE_JPEG, nodePdfServices } from '../../../../dev/fakes/fileServices';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { readPdfPages } from '../../../../dev/testing/readPdfPages';
import { CHART_SECTIONS, OPT_IN_SECTIONS } from '../../../domain/export/chartSections';
import { createId } from '../../../domain/ids';
import { i18n } from '../../../locales/i18n';
import { readChart } from '../../database/recordQueries';
import { FileError } from '../../files/errors';
import { Formatter } from '../../formatting/formatter';
import { describeSubject } from '../describeSubject';
import { buildChartPdf } from './buildChartPdf';

const DEFAULT_SECTIONS = CHART_SECTIONS.filter(section => !OPT_IN_SECTIONS.includes(section));
const AT = '2025-06-02T14:30:00.000Z';
const formatter = new Formatter(i18n.t, { timezone: 'UTC', units: 'metric' });

async function createChart() {
  const device = await createTestDevice();
  const { store } = device.server;
  const client = { type: 'prenatal', firstName: 'Linh', lastName: 'Nguyễn', dob: '1994-03-04' };
  const clientId = store.save('clients', client);
  const episodeId = store.save('episodes', { clientId, edd: '2025-10-08' });
  const files = new Map();
  const save = (collection, values) => store.save(collection, { clientId, ...values });
  return {
    store,
    clientId,
    episodeId,
    save,
    saveVisit: values => save('visits', { episodeId, kind: 'prenatal', date: AT, ...values }),
    saveAttachment(name, bytes) {
      const fileId = createId();
      files.set(fileId, bytes);
      save('attachments', { fileId, name, category: 'other' });
    },
    async print(selection = {}, subjectId = clientId) {
      await device.sync();
      const chart = await readChart(device.database, subjectId);
      const subject = describeSubject(formatter, chart.client);
      const context = {
        services: nodePdfServices,
        database: device.database,
        formatter,
        options: { t: i18n.t, title: 'Health record', subject, footer: 'Riverbend' },
        now: AT,
        readFile: async id => files.get(id) ?? Promise.reject(new FileError('notDownloaded')),
      };
      const { bytes, omittedFiles } = await buildChartPdf(context, chart, {
        sections: DEFAULT_SECTIONS,
        episodeId: null,
        ...selection,
      });
      const pages = readPdfPages(bytes);
      return { pages, text: pages.join(' '), omittedFiles };
    },
  };
}

async function createFilledForm() {
  const document = await PDFDocument.create();
  const field = document.getForm().createTextField('finding');
  field.setText('Placenta posterior');
  field.addToPage(document.addPage(), { x: 50, y: 500, width: 300, height: 20 });
  return document.save();
}

test('names the client, her birth date and the page on every page, attachments included', async () => {
  const chart = await createChart();
  chart.saveAttachment('Ultrasound', await createFilledForm());
  chart.saveAttachment('Card', SAMPLE_JPEG);
  expect((await chart.print()).pages).toEqual(
    [1, 2, 3].map(page =>
      expect.stringContaining(`Linh Nguyễn · Born Mar 4, 1994 Page ${page} of 3`),
    ),
  );
});

test('keeps the filled form fields of an attached PDF', async () => {
  const chart = await createChart();
  chart.saveAttachment('Ultrasound', await createFilledForm());
  expect((await chart.print()).text).toContain('Placenta posterior');
});

test('reports each document that cannot be included, and names it in the PDF', async () => {
  const chart = await createChart();
  chart.saveAttachment('Absent', undefined);
  const { text, omittedFiles } = await chart.print();
  expect(omittedFiles).toEqual([
    { name: 'Absent', cause: expect.stringContaining('isn’t on this device') },
  ]);
  expect(text).toContain('Documents that are not included Absent');
});

test('reports a damaged PDF instead of failing', async () => {
  // pdf-lib warns about each object that it cannot parse.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const chart = await createChart();
  chart.saveAttachment('Cut', (await createFilledForm()).slice(0, 200));
  expect((await chart.print()).omittedFiles).toEqual([
    { name: 'Cut', cause: 'This PDF is damaged and can’t be opened.' },
  ]);
});

describe.each([
  ['confidential', 'confidentialHistories', { notes: 'Private words' }],
  ['messages', 'messages', { body: 'Private words', at: AT, channel: 'chat', direction: 'in' }],
])('the %s section', (section, collection, values) => {
  test('is left out by default', async () => {
    const chart = await createChart();
    chart.save(collection, values);
    expect((await chart.print()).text).not.toContain('Private words');
  });

  test('is printed when selected', async () => {
    const chart = await createChart();
    chart.save(collection, values);
    expect((await chart.print({ sections: [section] })).text).toContain('Private words');
  });
});

test('discloses no clinical fact when only billing is selected', async () => {
  const chart = await createChart();
  chart.save('allergies', { substance: 'Penicillin' });
  chart.save('charges', { serviceDate: '2025-06-02', description: 'Visit', amountCents: 100 });
  expect((await chart.print({ sections: ['billing'] })).text).not.toMatch(/Penicillin|EDD/);
});

test('prints unrecorded allergies as not recorded', async () => {
  expect((await (await createChart()).print()).text).toContain('Allergies Not recorded');
});

test('says whether a visit is signed off', async () => {
  const chart = await createChart();
  chart.saveVisit({ signedOff: true });
  chart.saveVisit({});
  expect((await chart.print()).text.match(/Signed off by|Not signed off/g).sort()).toEqual([
    'Not signed off',
    'Signed off by',
  ]);
});

test('prints a corrected value with its addendum and the original', async () => {
  const chart = await createChart();
  const recordId = chart.saveVisit({ signedOff: true, vitals: { pulse: 180 } });
  const changes = [{ field: 'vitals.pulse', value: 80 }];
  chart.store.save('addenda', {
    recordType: 'visits',
    recordId,
    kind: 'correction',
    changes,
    text: 'Typo',
  });
  expect((await chart.print()).text).toMatch(
    /Pulse: 80 bpm \(corrected\).*Pulse: 80 bpm \(was 180 bpm\) · Typo/,
  );
});

test('marks a visit that was entered in error', async () => {
  const chart = await createChart();
  const recordId = chart.saveVisit({ signedOff: true });
  chart.store.save('addenda', { recordType: 'visits', recordId, kind: 'enteredInError' });
  expect((await chart.print()).text).toContain('ENTERED IN ERROR');
});

test('marks a high blood pressure', async () => {
  const chart = await createChart();
  chart.saveVisit({ vitals: { bpSys: 128, bpDia: 94 } });
  expect((await chart.print()).text).toContain('128/94 !');
});

test("leaves out a lab result that the lab withdrew as another patient's", async () => {
  const chart = await createChart();
  const reportId = chart.save('labReports', { title: 'Screen', collectedAt: AT });
  chart.save('labResults', { reportId, test: 'RPR', value: 'Reactive', status: 'wrongPatient' });
  expect((await chart.print()).text).not.toContain('Reactive');
});

test("leaves out the earlier version of a result that is another patient's", async () => {
  const chart = await createChart();
  const reportId = chart.save('labReports', { title: 'Screen', collectedAt: AT });
  const result = { reportId, test: 'RPR', observationKey: 'rpr' };
  chart.save('labResults', { ...result, value: 'Reactive', status: 'final', isSuperseded: true });
  chart.save('labResults', { ...result, status: 'wrongPatient' });
  expect((await chart.print()).text).not.toContain('Reactive');
});

test('prints the EPDS total with its alert', async () => {
  const chart = await createChart();
  const items = Array.from({ length: 10 }, (_, index) => [`item${index + 1}`, index < 7 ? 2 : 0]);
  chart.saveVisit({ kind: 'postpartumMother', epds: Object.fromEntries(items) });
  expect((await chart.print()).text).toContain('EPDS 14 of 30 · EPDS of 13 or more');
});

test('limits an episode export to the records of that pregnancy', async () => {
  const chart = await createChart();
  const earlierId = chart.save('episodes', { edd: '2022-01-01', status: 'delivered' });
  chart.saveVisit({ episodeId: earlierId, fields: { notes: 'EarlierVisit' } });
  chart.saveVisit({ fields: { notes: 'CurrentVisit' } });
  chart.save('labReports', { title: 'EarlierLab', collectedAt: '2021-10-01T00:00:00.000Z' });
  chart.save('labReports', { title: 'CurrentLab', collectedAt: AT });
  const { text } = await chart.print({ episodeId: chart.episodeId });
  expect(text.match(/(Earlier|Current)(Visit|Lab)/g)).toEqual(['CurrentVisit', 'CurrentLab']);
});

test("gives a baby's chart the birth record and nothing else of the mother's", async () => {
  const chart = await createChart();
  const { clientId, episodeId } = chart;
  const childClientId = chart.store.save('clients', {
    type: 'newborn',
    lastName: 'Nguyễn',
    motherClientId: clientId,
  });
  chart.save('allergies', { substance: 'Penicillin' });
  chart.save('newborns', { episodeId, childClientId, birthOrder: 1, birthAt: AT, weightG: 3402 });
  const { text } = await chart.print({}, childClientId);
  expect(text.match(/3,402 g|Penicillin/g)).toEqual(['3,402 g']);
});
