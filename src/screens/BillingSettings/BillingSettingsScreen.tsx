import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { QueryState } from '../../components/common/States';
import { TabStrip } from '../../components/common/TabStrip';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useBillingSetup } from '../../queries/billing';
import { SIZE } from '../../styles/theme';
import { ClearinghouseSection, IdentifierSection } from './components/IdentifierSections';
import { FeeSection } from './components/FeeSection';
import { PayerSection } from './components/PayerSection';

const SECTIONS = {
  fees: FeeSection,
  payers: PayerSection,
  identifiers: IdentifierSection,
  clearinghouse: ClearinghouseSection,
};
type SectionName = keyof typeof SECTIONS;

export function BillingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBillingSetup();
  const [sectionName, setSectionName] = useState<SectionName>('fees');
  const Section = SECTIONS[sectionName];
  const header = (
    <StackHeader title={t('billing.settings.title')}>
      <TabStrip
        tabs={Object.keys(SECTIONS).map(value => ({
          value,
          label: t(`billing.settings.${value}`),
        }))}
        value={sectionName}
        onChange={value => setSectionName(value as SectionName)}
      />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent key={sectionName} maxWidth={SIZE.formWidth}>
        <QueryState query={query}>{setup => <Section setup={setup} />}</QueryState>
      </ScrollContent>
    </Screen>
  );
}
