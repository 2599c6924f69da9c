import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Checkbox } from '../../../components/common/Checkbox';
import { Column, Divider, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import type { Chart } from '../../../domain/chart';
import { canReadCollection } from '../../../domain/collections/registry';
import {
  CHART_SECTIONS,
  OPT_IN_SECTIONS,
  hasSectionContent,
  type ChartSection,
} from '../../../domain/export/chartSections';
import { useRoles } from '../../../queries/practice';
import { useRecordCount } from '../../../queries/records';

/** The sections in which the client has records and which the user's role may read. */
export function useAvailableSections(chart: Chart): ChartSection[] {
  const filter = { clientId: chart.client.id };
  const canReadConfidential = canReadCollection('confidentialHistories', useRoles());
  const hasOutsideRecords: Partial<Record<ChartSection, boolean>> = {
    confidential: useRecordCount('confidentialHistories', filter) > 0 && canReadConfidential,
    messages: useRecordCount('messages', filter) > 0,
    reminders: useRecordCount('reminders', filter) > 0,
    births: chart.client.motherClientId != null,
  };
  return CHART_SECTIONS.filter(
    section => hasOutsideRecords[section] || hasSectionContent(chart, section),
  );
}

interface Props {
  sections: readonly ChartSection[];
  excludedSections: readonly ChartSection[];
  onChange(excludedSections: readonly ChartSection[]): void;
}

export function SectionsCard({ sections, excludedSections, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const optInSections = sections.filter(section => OPT_IN_SECTIONS.includes(section));
  const hasSelection = sections.some(section => !excludedSections.includes(section));

  function renderCheckboxes(listed: readonly ChartSection[]): ReactElement {
    return (
      <Row wrap>
        {listed.map(section => (
          <Column key={section} style={styles.option}>
            <Checkbox
              label={t(`chartExport.sections.${section}`)}
              isChecked={!excludedSections.includes(section)}
              onChange={isChecked =>
                onChange(
                  isChecked
                    ? excludedSections.filter(other => other !== section)
                    : [...excludedSections, section],
                )
              }
            />
          </Column>
        ))}
      </Row>
    );
  }

  return (
    <Card
      title={t('chartExport.sectionsTitle')}
      gap="sm"
      action={
        <Button
          label={t(hasSelection ? 'chartExport.clear' : 'chartExport.selectAll')}
          variant="text"
          onPress={() => onChange(hasSelection ? CHART_SECTIONS : OPT_IN_SECTIONS)}
        />
      }
    >
      {renderCheckboxes(sections.filter(section => !optInSections.includes(section)))}
      {optInSections.length > 0 && (
        <>
          <Divider />
          <Text variant="label" color="textSecondary">
            {t('chartExport.optInHint')}
          </Text>
          {renderCheckboxes(optInSections)}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ option: { width: 330, maxWidth: '100%' } });
