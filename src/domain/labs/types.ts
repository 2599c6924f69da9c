import type { RecordOf } from '../records';

export type LabOrder = RecordOf<'labOrders'>;
export type LabReport = RecordOf<'labReports'>;
export type LabResult = RecordOf<'labResults'>;
export type OrderableTest = NonNullable<LabOrder['tests']>[number];
