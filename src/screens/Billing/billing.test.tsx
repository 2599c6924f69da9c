import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getFileControls } from '../../../dev/fakes/fileServices';
import { createBillingApi } from '../../../dev/testing/billingFixtures';
import { buildTestContent } from '../../../dev/testing/claimContent';
import { readPdfPages } from '../../../dev/testing/readPdfPages';
import { fill, press, renderSignedInApp } from '../../../dev/testing/renderApp';
import type { Schemas } from '../../domain/records';

type Practice = ReturnType<typeof createBillingApi>;
type Command = Partial<Schemas['SubmitClaimCommand'] & Schemas['ClaimStatusCommand']>;

async function openBillingTab(practice: Practice) {
  const commands: Command[] = [];
  for (const action of ['submit', 'status', 'release']) {
    practice.api.addRoute<Command>(`POST /claims/${action}`, ({ body }) => commands.push(body));
  }
  const { services } = await renderSignedInApp(practice.api);
  await press(/Jane Doe/);
  await screen.findByRole('tab', { name: 'Audit' });
  await press('Billing', 'tab');
  return { commands, files: getFileControls(services) };
}

async function expectBalance(party: string, amount: string) {
  expect(
    await within(await screen.findByTestId(`balance-${party}`)).findByText(amount),
  ).toBeOnTheScreen();
}

function createSentClaim(values: object) {
  const practice = createBillingApi();
  const content = buildTestContent();
  const [{ serviceDate, placeOfService, code, diagnosisCodes, amountCents }] = content.lines;
  const chargeId = practice.save('charges', {
    ...{ serviceDate, placeOfService, code, diagnosisCodes, amountCents },
    ...{ party: 'insurer', providerId: practice.api.owner.id },
  });
  practice.save('claims', { form: 'cms1500', chargeIds: [chargeId], content, ...values });
  return practice;
}

function createSelfPayLedger() {
  const practice = createBillingApi({ payer: 'self' });
  const charge = { description: 'Visit', code: '99213', diagnosisCodes: ['Z34.03'] };
  practice.save('charges', { ...charge, serviceDate: '2026-09-10', amountCents: 150000 });
  practice.save('payments', { amountCents: 40000, method: 'cash', at: '2026-09-11T15:00:00.000Z' });
  return practice;
}

test('acceptance 10: submitting a claim without a member ID names it and sends nothing', async () => {
  const practice = createBillingApi({ memberId: null });
  practice.saveVisit();
  const { commands } = await openBillingTab(practice);
  await press('Create claim');

  await press('Submit electronically');

  expect(await screen.findByText('Not submitted. Member ID is missing.')).toBeOnTheScreen();
  expect(commands).toEqual([]);
});

test('a claim that is submitted offline with a double tap is pending, then is sent once as it stood', async () => {
  const practice = createBillingApi();
  practice.saveVisit();
  const { commands } = await openBillingTab(practice);
  await press('Create claim');
  practice.api.setNetworkMode('offline');

  const button = await screen.findByRole('button', { name: 'Submit electronically' });
  await fireEvent.press(button);
  await fireEvent.press(button);
  await screen.findByText(/^Saved on this device/);
  expect(screen.queryByRole('button', { name: 'Submit electronically' })).toBeNull();
  practice.api.setNetworkMode('online');

  await waitFor(() => expect(commands).toHaveLength(1));
  expect(commands[0].content).toMatchObject({
    memberId: 'ABC123',
    lmp: '2026-01-01',
    lines: [{ code: '99213', amountCents: 16500, provider: { npi: '1999999984' } }],
  });
});

test.each([
  [{ status: 'rejected' }, { frequency: 'original' }],
  [
    { status: 'rejected', isDenied: true, payerClaimNumber: 'P9' },
    { frequency: 'replacement', originalClaimNumber: 'P9' },
  ],
])('corrects %j as %j', async (values, expected) => {
  const { commands } = await openBillingTab(createSentClaim(values));
  await press(/^Claim /);

  await press('Correct and resubmit');
  await press('Submit electronically');

  await waitFor(() => expect(commands).toMatchObject([{ content: expected }]));
});

test('a paper remittance settles the insurer and bills the client her share', async () => {
  const { commands } = await openBillingTab(createSentClaim({ status: 'accepted' }));
  await press(/^Claim /);
  await press('Enter remittance');
  await fill('Paid', '1,800');
  await fill('Written off', '400');
  await fill('Client’s share', '200');

  await press('Post');
  await waitFor(() => expect(commands).toMatchObject([{ status: 'paid' }]));
  await press('Back');

  await expectBalance('client', '$200.00');
  await expectBalance('insurer', '$0.00');
});

test('an admin releases a held claim', async () => {
  const { commands } = await openBillingTab(createSentClaim({ status: 'draft', delivery: 'held' }));
  await press(/^Claim /);

  await press('Release');
  await press('Send claim');

  await waitFor(() => expect(commands).toHaveLength(1));
});

test('a payment typed as "$1,200.5" lowers the balance by 120050 cents', async () => {
  const practice = createBillingApi({ payer: 'self' });
  practice.save('charges', { amountCents: 150000 });
  await openBillingTab(practice);
  await press('Add payment');
  await fill('Amount', '$1,200.5');
  await press('Check', 'radio');

  await press('Post');

  await expectBalance('client', '$299.50');
});

test('a voided payment stays in the ledger and leaves the balance', async () => {
  await openBillingTab(createSelfPayLedger());
  await press(/^Client payment/);
  await press('Void');
  await fill('Reason for voiding', 'Wrong client');

  await press('Void entry');

  await expectBalance('client', '$1,500.00');
  expect(screen.getByRole('button', { name: /^Client payment.*Voided/ })).toBeOnTheScreen();
});

test('a package that is chosen from the fee schedule covers the visits', async () => {
  const practice = createBillingApi({ payer: 'self' });
  const fee = { kind: 'package', description: 'Full care', amountCents: 500000 };
  practice.api.store.save('fees', { ...fee, coveredServices: ['prenatal'] });
  practice.saveVisit();
  await openBillingTab(practice);
  await press('Add charge');
  await press('Choose from fee schedule');
  await press(/^Full care/);

  await press('Save');

  expect(await screen.findByText('The package covers 1 service so far.')).toBeOnTheScreen();
  await expectBalance('client', '$5,000.00');
});

test.each([
  [
    ['Statement'],
    /Amount due \$1,100\.00 .*Visit \$1,500\.00 \$1,500\.00 .*-\$400\.00 \$1,100\.00/,
  ],
  [['Superbill'], /1234567893.*99213 Z34\.03.*Total charges \$1,500\.00 Paid by client \$400\.00/],
  [[/^Client payment/, 'Receipt'], /Client payment \$400\.00 Paid on Sep 11, 2026/],
])('prints the document behind %j', async (buttons, expected) => {
  const { files } = await openBillingTab(createSelfPayLedger());
  for (const button of buttons) {
    await press(button);
  }
  await screen.findByRole('button', { name: 'Back' });

  await press('Print');

  await waitFor(() => expect(files.printedFiles).toHaveLength(1));
  expect(readPdfPages(files.printedFiles[0].bytes)[0]).toMatch(expected);
});

test('the superbill omits what the client paid toward her share of a claim', async () => {
  const practice = createSelfPayLedger();
  const transfer = { kind: 'transfer', party: 'insurer', at: '2026-09-11T15:00:00.000Z' };
  practice.save('payments', { ...transfer, amountCents: 10000 });
  const { files } = await openBillingTab(practice);
  await press('Superbill');
  await screen.findByLabelText('Start from (optional)');

  await press('Print');

  await waitFor(() => expect(files.printedFiles).toHaveLength(1));
  expect(readPdfPages(files.printedFiles[0].bytes)[0]).toContain('Paid by client $300.00');
});

test('exports the ledger as a spreadsheet', async () => {
  const { files } = await openBillingTab(createSelfPayLedger());

  await press('Spreadsheet of the ledger');

  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  expect(new TextDecoder().decode(files.sharedFiles[0].bytes).split('\r\n').slice(1)).toEqual([
    '2026-09-10,Visit,99213,Z34.03,,1500,0,',
    '2026-09-11,Client payment,,,Cash,-400,0,',
    '',
  ]);
});

test('a baby takes the mother’s policy in one tap', async () => {
  const { api, clientId } = createBillingApi();
  api.store.save('clients', {
    type: 'newborn',
    firstName: 'Emma',
    lastName: 'Doe',
    motherClientId: clientId,
  });
  await renderSignedInApp(api);
  await press(/Emma Doe/);
  await press('Financial', 'tab');

  await press('Use the mother’s policy');

  for (const text of ['ABC123', 'Child', 'Jane', 'Mar 4, 1995']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
