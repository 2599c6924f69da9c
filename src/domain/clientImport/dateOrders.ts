import { DATE_COLUMNS, type ColumnMapping, type DateColumn } from './columns';
import { findOrderEvidence, type DateOrder, type OrderEvidence } from './dates';
import type { Table } from './table';

export type DateOrders = Partial<Record<DateColumn, DateOrder>>;
export type DateQuestion = OrderEvidence & { column: DateColumn };

/** The date columns that cannot be read without knowing whether the day or the month is first. */
export function listDateQuestions(table: Table, mapping: ColumnMapping): DateQuestion[] {
  return DATE_COLUMNS.flatMap(column => {
    const index = mapping.indexOf(column);
    const evidence = index >= 0 && findOrderEvidence(table.rows.map(row => row.cells[index] ?? ''));
    return evidence ? [{ ...evidence, column }] : [];
  });
}

/**
 * A column takes the user's answer, else the order that its own dates demand, else the order that
 * all other columns share. A column that is still open is absent from the result.
 */
export function resolveDateOrders(
  questions: readonly DateQuestion[],
  answers: DateOrders,
): DateOrders {
  const listOwnOrders = ({ column, impliedOrders }: DateQuestion): DateOrder[] =>
    answers[column] ? [answers[column]] : impliedOrders;
  const fileOrders = [...new Set(questions.flatMap(listOwnOrders))];
  return Object.fromEntries(
    questions.flatMap(question => {
      const ownOrders = listOwnOrders(question);
      const orders = ownOrders.length > 0 ? ownOrders : fileOrders;
      return orders.length === 1 ? [[question.column, orders[0]]] : [];
    }),
  );
}
