import type { TemplateBox } from './boxes';
import { isSignatureComplete, type Signature } from './signature';

export type BoxAnswer = string | boolean | Signature;
/** By box id. */
export type BoxAnswers = Record<string, BoxAnswer | undefined>;
export type Prefill = NonNullable<TemplateBox['prefill']>;

export function getText(answer: BoxAnswer | undefined): string {
  return typeof answer === 'string' ? answer : '';
}

export function getSignature(answer: BoxAnswer | undefined): Signature {
  return Array.isArray(answer) ? answer : [];
}

export function isBoxComplete(box: TemplateBox, answer: BoxAnswer | undefined): boolean {
  switch (box.type) {
    case 'text':
      return getText(answer).trim() !== '';
    case 'check':
      return answer === true;
    case 'signature':
      return isSignatureComplete(getSignature(answer));
  }
}

/** A signature that was begun must be completed or cleared, even in an optional box. */
export function isBoxBlocking(box: TemplateBox, answer: BoxAnswer | undefined): boolean {
  return (box.required || getSignature(answer).length > 0) && !isBoxComplete(box, answer);
}

export function prefillAnswers(
  boxes: readonly TemplateBox[],
  texts: Record<Prefill, string>,
): BoxAnswers {
  return Object.fromEntries(
    boxes.flatMap(box =>
      box.type === 'text' && box.prefill ? [[box.id, texts[box.prefill]]] : [],
    ),
  );
}
