import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Sheet } from '../../../components/common/Sheet';
import { FormSections } from '../../../components/Form/FormSections';
import { useFieldForm } from '../../../components/Form/useFieldForm';
import { useServices } from '../../../contexts/ServicesContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import type { Chart } from '../../../domain/chart';
import { OUTCOME_FIELDS } from '../../../domain/collections/paperwork';
import { toInstant } from '../../../domain/dates';
import { buildDelete } from '../../../domain/mutations';
import { getFullName } from '../../../domain/names';
import { buildSignedDocument } from '../../../domain/paperwork/chartIntake';
import type { OutstandingDocument } from '../../../domain/paperwork/outstanding';
import { useAction } from '../../../hooks/useAction';
import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';
import { useHandOver } from '../../Kiosk/handOver';

interface Props {
  chart: Chart;
  outstanding: OutstandingDocument;
  onClose(): void;
}

/** The ways to resolve one outstanding document. */
export function OutstandingSheet({ chart, outstanding, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const workspace = useWorkspace();
  const confirmDiscard = useConfirmDiscard();
  const handOver = useHandOver(chart.client.id);
  const { template, request } = outstanding;
  const [outcome, setOutcome] = useState<'paper' | 'declined' | null>(null);
  const [baseValues] = useState(() => ({ completedAt: toInstant(clock.now()) }));
  const form = useFieldForm({ fields: OUTCOME_FIELDS, baseValues });

  const withdrawal = useAction(async () => {
    await workspace.write(request ? [buildDelete('documentRequests', request)] : []);
    onClose();
  });
  const saving = useAction(async () => {
    const values = await form.validate();
    if (values && outcome) {
      await workspace.write([
        buildSignedDocument(chart, outstanding, { ...values, outcome, source: 'staff' }),
      ]);
      onClose();
    }
  });
  const closing = useAction(
    async () => (!form.getValues().note || (await confirmDiscard())) && onClose(),
  );

  return (
    <Sheet
      title={template.name}
      subtitle={getFullName(chart.client)}
      onClose={closing.run}
      footer={
        outcome && (
          <Button
            label={t(`documents.record.${outcome}`)}
            isBusy={saving.isRunning}
            onPress={saving.run}
          />
        )
      }
    >
      {outcome ? (
        <>
          <FormSections form={form} sections={[{ fields: OUTCOME_FIELDS }]} isPlain />
          <Notice message={t(`documents.recordHint.${outcome}`)} />
        </>
      ) : (
        <DividedList>
          <ListRow
            icon={TabletSmartphone}
            title={t('documents.signNow')}
            onPress={() => handOver.run({ includesHistory: false, templateId: template.id })}
          />
          <ListRow
            icon={FileCheck}
            title={t('signedDocument.fields.outcomeOptions.paper')}
            onPress={() => setOutcome('paper')}
          />
          <ListRow
            icon={FileX}
            title={t('signedDocument.fields.outcomeOptions.declined')}
            onPress={() => setOutcome('declined')}
          />
          {request && (
            <ListRow icon={Undo} title={t('documents.withdraw')} onPress={withdrawal.run} />
          )}
        </DividedList>
      )}
    </Sheet>
  );
}
