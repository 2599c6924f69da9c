import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { EditButton } from '../../components/common/EditButton';
import { ScrollContent } from '../../components/common/Screen';
import { FieldValues } from '../../components/Form/FieldValues';
import { Slot } from '../../contexts/AreasContext';
import type { Chart } from '../../domain/chart';
import { DEMOGRAPHIC_SECTIONS } from '../../domain/collections/clients';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { FamilyCard } from './FamilyCard';

export function DemographicsTab({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editButton = (
    <EditButton
      label={t('client.editTitle')}
      onPress={() => navigation.navigate(ROUTES.clientForm, { clientId: chart.client.id })}
    />
  );
  return (
    <ScrollContent>
      {DEMOGRAPHIC_SECTIONS.map((section, index) => (
        <Card
          key={index}
          title={section.titleKey && t(section.titleKey)}
          action={index === 0 && editButton}
        >
          <FieldValues fields={section.fields} record={chart.client} />
        </Card>
      ))}
      <FamilyCard client={chart.client} />
      <Slot name="demographicsSections" props={{ chart }} />
    </ScrollContent>
  );
}
