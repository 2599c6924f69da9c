import type { TFunction } from 'i18next';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/fields/validation';
import type { ReminderItem, Suggestion } from '../../domain/reminders/types';
import { listOrderedTests } from './labs';

function describeSuggestion(t: TFunction, suggestion: Suggestion): string {
  const { rule, textKey = rule, textParameters, order } = suggestion;
  const tests = order && listOrderedTests(t, order).join(', ');
  const characters = Array.from(t(`reminder.rules.${textKey}`, { ...textParameters, tests }));
  // The text is stored when the suggestion is edited or done, so it has the field's limit.
  return characters.length > MAX_SHORT_TEXT_LENGTH
    ? `${characters.slice(0, MAX_SHORT_TEXT_LENGTH - 1).join('')}…`
    : characters.join('');
}

export function describeReminder(t: TFunction, item: ReminderItem): string {
  return item.suggestion
    ? (item.stored?.text ?? describeSuggestion(t, item.suggestion))
    : item.stored.text;
}
