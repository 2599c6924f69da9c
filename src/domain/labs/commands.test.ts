import { createOrderNumber, getLabClientId } from './commands';

test('the patient ID is the end of the client’s id, as the server expects', () => {
  expect(getLabClientId('01a302e5-7f00-7000-8000-f16be90b693b')).toBe('F16BE90B693B');
});

test('order numbers created in the same instant differ', () => {
  expect(new Set(Array.from({ length: 100 }, createOrderNumber)).size).toBe(100);
});
