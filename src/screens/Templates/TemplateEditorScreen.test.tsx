import { screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { addFileRoutes } from '../../../dev/fakes/fileRoutes';
import { getFileControls } from '../../../dev/fakes/fileServices';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';

async function importTemplate() {
  const api = new FakeApi();
  addFileRoutes(api);
  const { services } = await renderSignedInApp(api);
  const document = await PDFDocument.create();
  document.addPage();
  const bytes = await document.save();
  getFileControls(services).pickedFile = { name: 'Water_birth.PDF', contentType: '', bytes };
  await press(/^Settings/, 'tab');
  await press(/^Document templates/);
  await press('Import PDF');
  await screen.findByText('Page 1 of 1');
  return api;
}

test('saves a labelled, required and prefilled box', async () => {
  const api = await importTemplate();

  await press('Add text box');
  await press('Edit box');
  await fill('Label the client sees', 'Mother’s name');
  await press('Client’s name', 'radio');
  await press('Required', 'checkbox');
  await press('Done');
  await press('Save and activate');

  const fields = [{ type: 'text', label: 'Mother’s name', prefill: 'name', required: true }];
  await waitFor(() =>
    expect(api.store.listRecords('documentTemplates')).toMatchObject([
      { name: 'Water birth', active: true, fields },
    ]),
  );
});

test('refuses to activate a template after its only required box is deleted', async () => {
  await importTemplate();

  await press('Add signature box');
  await press('Delete box');
  await press('Save and activate');

  expect(await screen.findByText(/needs at least one required box/)).toBeOnTheScreen();
});

test('asks before unsaved boxes are dropped', async () => {
  await importTemplate();

  await press('Add checkbox');
  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes an unused template', async () => {
  await importTemplate();

  await press('Template settings');
  await press('Delete template');
  await press('Delete');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
});
