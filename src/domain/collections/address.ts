import { defineFields } from '../fields/definition';

export const ADDRESS_FIELDS = defineFields('address', {
  'address.street': { type: 'name', width: 'full' },
  'address.city': { type: 'name' },
  'address.state': { type: 'name', width: 'narrow' },
  'address.postalCode': { type: 'text', width: 'narrow' },
});
