import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { FieldValues } from '../../../components/Form/FieldValues';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { useShowAlert } from '../../../contexts/AlertContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { findActiveEpisode, type Chart } from '../../../domain/chart';
import {
  OUTCOME_FIELDS,
  OUTCOME_FORM_FIELDS,
  createOutcomeDateRule,
} from '../../../domain/collections/episodes';
import { buildOutcomePatch, listBirths, type EpisodeOutcome } from '../../../domain/episodes';
import { buildUpdate } from '../../../domain/mutations';
import type { Episode, PatchOf } from '../../../domain/records';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useNow';
import { useCanWrite } from '../../../queries/practice';

export function OutcomeCard({ chart, episode }: { chart: Chart; episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showAlert = useShowAlert();
  const canWrite = useCanWrite('episodes');
  const [isOpen, setIsOpen] = useState(false);
  const { outcome, status = 'active' } = episode;
  // An outcome that follows from a charted birth or transfer changes with that record.
  const isEditable = outcome !== 'transferred' && listBirths(chart, episode).length === 0;
  const change = useAction(async (name: string, patch: PatchOf<'episodes'>) => {
    const isConfirmed = await showAlert({
      title: t(`episode.${name}.title`),
      message: t(`episode.${name}.message`),
      confirmLabel: t(`episode.${name}.action`),
    });
    if (isConfirmed) {
      await workspace.write([buildUpdate('episodes', episode, patch)]);
    }
  });
  const renderAction = (name: string, patch: PatchOf<'episodes'>): ReactElement => (
    <Button
      label={t(`episode.${name}.action`)}
      variant="secondary"
      onPress={() => change.run(name, patch)}
    />
  );
  return (
    <Card title={t('episode.fields.outcome')}>
      {outcome ? (
        <FieldValues fields={OUTCOME_FIELDS} record={episode} />
      ) : (
        <Text color="textSecondary">{t('episode.noOutcome')}</Text>
      )}
      {canWrite && (
        <Row gap="sm" wrap>
          {isEditable && (
            <Button
              label={t(outcome ? 'episode.editOutcome' : 'episode.recordOutcome')}
              variant="secondary"
              onPress={() => setIsOpen(true)}
            />
          )}
          {(status === 'delivered' || status === 'transferred') &&
            renderAction('closing', { status: 'closed' })}
          {status === 'closed' &&
            (outcome === 'delivered' || outcome === 'transferred') &&
            renderAction('reopening', { status: outcome })}
          {status !== 'active' &&
            isEditable &&
            !findActiveEpisode(chart) &&
            renderAction('resuming', { ...buildOutcomePatch(null, null), outcomeNotes: null })}
        </Row>
      )}
      {isOpen && <OutcomeSheet episode={episode} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}

function OutcomeSheet({ episode, onClose }: { episode: Episode; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { clientId, outcome, outcomeDate, outcomeNotes } = episode;
  return (
    <RecordFormSheet
      collection="episodes"
      defaults={{ clientId, outcome, outcomeNotes, outcomeDate: outcomeDate ?? today }}
      draftScope={`outcome:${episode.id}`}
      title={t('episode.fields.outcome')}
      subtitle={t('episode.outcomeExplanation')}
      sections={[{ fields: OUTCOME_FORM_FIELDS }]}
      getRules={() => [createOutcomeDateRule(episode)]}
      buildMutations={values => [
        buildUpdate('episodes', episode, {
          ...buildOutcomePatch(values.outcome as EpisodeOutcome, String(values.outcomeDate)),
          outcomeNotes: (values.outcomeNotes ?? null) as string | null,
        }),
      ]}
      saveLabel={t('episode.saveOutcome')}
      onClose={onClose}
    />
  );
}
