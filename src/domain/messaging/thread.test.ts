import { buildClientEntries, type DeliveryStatus } from './thread';

const COMMON = { isOwn: true, at: '2027-01-12T05:00:00.000Z', body: 'Hello' };

function buildStored(id: string, isSeen = false) {
  return { ...COMMON, id, isSeen, urgent: false, authorName: null, responderName: null };
}

function buildOutgoing(id: string, status: DeliveryStatus) {
  return { ...COMMON, id, status };
}

function listStatuses(...parameters: Parameters<typeof buildClientEntries>) {
  return buildClientEntries(...parameters).map(({ id, status }) => `${id} ${status}`);
}

test('an unsent message follows the stored ones', () => {
  expect(listStatuses([buildStored('a')], [buildOutgoing('b', 'pending')])).toEqual([
    'b pending',
    'a delivered',
  ]);
});

test('the stored copy replaces the outgoing one', () => {
  expect(listStatuses([buildStored('a', true)], [buildOutgoing('a', 'pending')])).toEqual([
    'a seen',
  ]);
});

test('a delivered message beyond the loaded page does not return at the bottom', () => {
  const outgoing = [buildOutgoing('b', 'delivered'), buildOutgoing('a', 'delivered')];

  expect(listStatuses([buildStored('b')], outgoing)).toEqual(['b delivered']);
});
