import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCollection } from '../../domain/collections/registry';
import { PROVIDER_ROLES } from '../../domain/roles';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { FormSnapshot, FormTarget } from '../../queries/formSnapshot';
import { useCanWrite, useHasRole } from '../../queries/practice';
import { SIZE } from '../../styles/theme';
import { Button } from '../common/Button';
import { Screen, ScrollContent } from '../common/Screen';
import { QueryState } from '../common/States';
import { FormProblemSummary } from '../Form/FormProblemSummary';
import { FormSections, type FormDecorations } from '../Form/FormSections';
import { PinSheet } from '../Session/PinSheet';
import { StackHeader } from '../Shell/StackHeader';
import { AddendumButton } from './AddendumButton';
import { AddendumList } from './AddendumList';
import { LeaveGuard } from './LeaveGuard';
import { MissingRecord } from './MissingRecord';
import { RecordFormLoader } from './RecordFormLoader';
import { RecordFormNotices } from './RecordFormNotices';
import { useFormDeletion } from './useDeleteRecord';
import { useRecordForm, type RecordForm, type RecordFormOptions } from './useRecordForm';

interface Props extends FormTarget, RecordFormOptions, FormDecorations {
  title: string;
  subtitle?: string;
  /** Goes below the title: the safety banner of a clinical screen. */
  banner?: ReactNode;
  saveLabel?: string;
  /** Offers to delete the record, under this label. */
  deleteLabel?: string;
  /** False while the record must stay open, as a labor in progress must. Default: true. */
  allowsSignOff?: boolean;
  /** Replaces the default list of sections, for a form that shows them step by step. */
  renderFields?(form: RecordForm): ReactNode;
  /** Cards below the fields. */
  renderExtra?(form: RecordForm): ReactNode;
  /** Default: go back. */
  onSaved?(recordId: string): void;
  /** Default: go back. */
  onDeleted?(): void;
}

/** A whole screen for one record: form, autosave, sign-off, addenda and deletion. */
export function RecordFormScreen(props: Props): ReactElement {
  return (
    <RecordFormLoader
      target={props}
      renderFallback={query => (
        <Screen
          header={
            <StackHeader title={props.title} subtitle={props.subtitle}>
              {props.banner}
            </StackHeader>
          }
        >
          <QueryState query={query}>{() => <MissingRecord />}</QueryState>
        </Screen>
      )}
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
  const closeScreen = useCloseScreen();
  const { collection, recordId } = snapshot;
  const form = useRecordForm(snapshot, props);
  const canAddAddendum = useCanWrite('addenda');
  const canSignOff =
    useHasRole(PROVIDER_ROLES) &&
    getCollection(collection).isSignable &&
    props.allowsSignOff !== false;
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  const { onSaved = closeScreen, onDeleted = closeScreen } = props;
  const saving = useAction(
    async (isSigningOff: boolean) => (await form.save({ isSigningOff })) && onSaved(recordId),
  );
  const signOffRequest = useAction(async () => setIsAskingForPin((await form.validate()) !== null));
  const deletion = useFormDeletion(form, onDeleted);

  const footer = form.isReadOnly ? (
    canAddAddendum && (
      <AddendumButton collection={collection} recordId={recordId} fields={form.model.fields} />
    )
  ) : (
    <>
      {canSignOff && (
        <Button label={t('signOff.action')} variant="secondary" onPress={signOffRequest.run} grow />
      )}
      <Button
        label={props.saveLabel ?? t('common.save')}
        onPress={() => saving.run(false)}
        isBusy={saving.isRunning}
        grow
      />
    </>
  );
  return (
    <Screen
      header={
        <StackHeader title={props.title} subtitle={props.subtitle}>
          {props.banner}
        </StackHeader>
      }
      footer={footer}
    >
      <LeaveGuard form={form} />
      <ScrollContent maxWidth={SIZE.formWidth}>
        <RecordFormNotices form={form} onReload={onReload} />
        <AddendumList collection={collection} recordId={recordId} />
        {props.renderFields?.(form) ?? (
          <FormSections {...props} form={form} isDisabled={form.isReadOnly} />
        )}
        {props.renderExtra?.(form)}
        {props.deleteLabel && deletion ? (
          <Button
            label={props.deleteLabel}
            icon={Trash}
            variant="dangerText"
            onPress={deletion.run}
          />
        ) : null}
      </ScrollContent>
      <FormProblemSummary form={form} />
      {isAskingForPin && (
        <PinSheet
          title={t('signOff.title')}
          message={t('signOff.message')}
          onClose={() => setIsAskingForPin(false)}
          onConfirm={() => {
            setIsAskingForPin(false);
            saving.run(true);
          }}
        />
      )}
    </Screen>
  );
}
