import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePdfServices } from '../../contexts/PdfServicesContext';
import { useFormatter } from '../../contexts/RegionalContext';
import { useBaseServices } from '../../contexts/ServicesContext';
import { toInstant } from '../../domain/dates';
import { createId } from '../../domain/ids';
import { getFullName } from '../../domain/names';
import {
  getText,
  isBoxBlocking,
  isBoxComplete,
  prefillAnswers,
  type BoxAnswer,
  type BoxAnswers,
} from '../../domain/paperwork/answers';
import { sortBoxes, type TemplateBox } from '../../domain/paperwork/boxes';
import type {
  IntakeClient,
  IntakeTemplate,
  Signing,
  SigningDraft,
} from '../../domain/paperwork/intake';
import { useToday } from '../../hooks/useNow';
import { layOutText, type TextLayout } from '../../services/pdf/boxText';
import type { LoadedTemplate } from '../Pdf/useTemplatePdf';
import { getBoxLabel } from './describeBox';

export interface SigningForm {
  /** In reading order. */
  boxes: TemplateBox[];
  answers: BoxAnswers;
  setAnswer(box: TemplateBox, answer: BoxAnswer): void;
  /** By box id, for the texts that fit. */
  layouts: Record<string, TextLayout | undefined>;
  /** By box id, for the texts that cannot be printed. */
  problems: Record<string, string | undefined>;
  signerName: string;
  setSignerName(name: string): void;
  needsAttention(box: TemplateBox): boolean;
  /** Finish is available at 0. */
  remainingCount: number;
  isDirty: boolean;
  buildSigning(): Promise<Signing>;
}

export interface DraftOptions {
  /** Read once. */
  initialDraft?: SigningDraft | null;
  /** Null when there is no input to keep. */
  onDraftChange?(draft: SigningDraft | null): void;
}

export function useSigningForm(
  template: IntakeTemplate,
  { bytes, pdf, font }: LoadedTemplate,
  client: IntakeClient,
  { initialDraft, onDraftChange }: DraftOptions = {},
): SigningForm {
  const { t } = useTranslation();
  const { clock } = useBaseServices();
  const pdfServices = usePdfServices();
  const formatter = useFormatter();
  const today = useToday();
  const boxes = useMemo(() => sortBoxes(template.fields), [template.fields]);
  const [signingId] = useState(createId);
  const [prefilled] = useState(() =>
    prefillAnswers(boxes, {
      name: getFullName(client),
      dob: client.dob ? formatter.formatDate(client.dob) : '',
      date: formatter.formatDate(today),
    }),
  );
  const [answers, setAnswers] = useState(initialDraft?.answers ?? prefilled);
  // A parent signs for a newborn.
  const [defaultSignerName] = useState(client.type === 'newborn' ? '' : getFullName(client));
  const [signerName, setSignerName] = useState(initialDraft?.signerName ?? defaultSignerName);
  const isDirty = answers !== prefilled || signerName !== defaultSignerName;

  const reportDraft = useEffectEvent(() =>
    onDraftChange?.(isDirty ? { templateId: template.id, answers, signerName } : null),
  );
  useEffect(() => {
    reportDraft();
  }, [answers, signerName]);

  const layouts: SigningForm['layouts'] = {};
  const problems: SigningForm['problems'] = {};
  for (const box of boxes.filter(({ id }) => getText(answers[id]).trim() !== '')) {
    const result = layOutText(font, getText(answers[box.id]), box, pdf.pageSizes[box.page]);
    if ('problem' in result) {
      const characters = 'characters' in result ? result.characters.join(' ') : '';
      problems[box.id] = t(`signing.problems.${result.problem}`, { characters });
    } else {
      layouts[box.id] = result;
    }
  }
  const needsAttention = (box: TemplateBox): boolean =>
    isBoxBlocking(box, answers[box.id]) || box.id in problems;

  async function buildSigning(): Promise<Signing> {
    const { buildSignedPdf } = await import('../../services/pdf/signedPdf');
    const signer = { signerName: signerName.trim(), completedAt: toInstant(clock.now()) };
    const values = boxes
      .filter(box => isBoxComplete(box, answers[box.id]))
      .map(box => ({
        boxId: box.id,
        label: getBoxLabel(t, box),
        value: box.type === 'text' ? getText(answers[box.id]).trim() : true,
      }));
    const signedBytes = await buildSignedPdf(pdfServices, {
      ...signer,
      templateBytes: bytes,
      name: template.name,
      boxes,
      answers,
      caption: t('signing.caption', { time: formatter.formatDateTime(signer.completedAt) }),
    });
    return { ...signer, id: signingId, template, values, bytes: signedBytes };
  }

  return {
    boxes,
    answers,
    setAnswer: (box, answer) => setAnswers(current => ({ ...current, [box.id]: answer })),
    layouts,
    problems,
    signerName,
    setSignerName,
    needsAttention,
    remainingCount: boxes.filter(needsAttention).length + (signerName.trim() ? 0 : 1),
    isDirty,
    buildSigning,
  };
}
