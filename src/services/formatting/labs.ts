import type { TFunction } from 'i18next';
import type { LabOrder } from '../../domain/labs/types';

export function listOrderedTests(t: TFunction, order: LabOrder): string[] {
  const names = (order.tests ?? []).map(test =>
    t([`labOrder.fields.testsOptions.${test}`, 'format.otherOption']),
  );
  return order.otherTests ? [...names, order.otherTests] : names;
}
