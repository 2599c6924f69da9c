import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { FormSnapshot, FormTarget } from '../../queries/formSnapshot';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { QueryState } from '../common/States';
import { FormProblemSummary } from '../Form/FormProblemSummary';
import { FormSections, type FormDecorations } from '../Form/FormSections';
import { AddendumButton } from './AddendumButton';
import { AddendumList } from './AddendumList';
import { MissingRecord } from './MissingRecord';
import { RecordFormLoader } from './RecordFormLoader';
import { RecordFormNotices } from './RecordFormNotices';
import { useFormDeletion } from './useDeleteRecord';
import { useRecordForm, type RecordForm, type RecordFormOptions } from './useRecordForm';

interface Props extends FormTarget, RecordFormOptions, FormDecorations {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  /** Offers to delete the record, under this label. */
  deleteLabel?: string;
  renderExtra?(form: RecordForm): ReactNode;
  onSaved?(recordId: string): void;
  onClose(): void;
}

/** Quick entry of a small record, with the same autosave as `RecordFormScreen`. */
export function RecordFormSheet(props: Props): ReactElement {
  return (
    <RecordFormLoader
      target={props}
      renderFallback={query =>
        !query.isPending && (
          <Sheet title={props.title} onClose={props.onClose}>
            <QueryState query={query}>{() => <MissingRecord />}</QueryState>
          </Sheet>
        )
      }
    >
      {(snapshot, reload) => <LoadedForm {...props} snapshot={snapshot} onReload={reload} />}
    </RecordFormLoader>
  );
}

function LoadedForm({
  snapshot,
  onReload,
  ...props
}: Props & { snapshot: FormSnapshot; onReload(): void }): ReactElement {
  const { t } = useTranslation();
  const { collection, recordId } = snapshot;
  const form = useRecordForm(snapshot, props);
  const deletion = useFormDeletion(form, props.onClose);
  const closing = useAction(async () => (await form.confirmDiscard()) && props.onClose());
  const saving = useAction(async () => {
    if (await form.save()) {
      props.onClose();
      props.onSaved?.(recordId);
    }
  });

  const footer = form.isReadOnly ? (
    <Row>
      <AddendumButton collection={collection} recordId={recordId} fields={form.model.fields} />
    </Row>
  ) : (
    <>
      <FormProblemSummary form={form} />
      <Row gap="sm" wrap>
        {props.deleteLabel && deletion ? (
          <Button label={props.deleteLabel} variant="danger" onPress={deletion.run} />
        ) : null}
        <Button
          label={props.saveLabel ?? t('common.save')}
          onPress={saving.run}
          isBusy={saving.isRunning}
          grow
        />
      </Row>
    </>
  );
  return (
    <Sheet title={props.title} subtitle={props.subtitle} onClose={closing.run} footer={footer}>
      <RecordFormNotices form={form} onReload={onReload} />
      <FormSections
        {...props}
        form={form}
        isDisabled={form.isReadOnly}
        onSubmit={saving.run}
        isPlain
      />
      {props.renderExtra?.(form)}
      <AddendumList collection={collection} recordId={recordId} />
    </Sheet>
  );
}
