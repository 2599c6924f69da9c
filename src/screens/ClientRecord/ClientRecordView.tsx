import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLoader } from '../../components/Chart/ChartLoader';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { Card } from '../../components/common/Card';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { TabStrip } from '../../components/common/TabStrip';
import { StackHeader } from '../../components/Shell/StackHeader';
import { Slot, useAreas } from '../../contexts/AreasContext';
import { useFormatter } from '../../contexts/RegionalContext';
import type { Chart } from '../../domain/chart';
import { findCurrentEpisode } from '../../domain/episodes';
import { getFullName } from '../../domain/names';
import { useToday } from '../../hooks/useNow';
import { useMembership } from '../../queries/practice';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { joinParts } from '../../services/formatting/formatter';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { AddEpisodeButton } from '../Episodes/components/AddEpisodeButton';
import { EpisodeSummaryCard } from '../Episodes/components/EpisodeSummaryCard';
import { NewVisitButtons } from '../Visits/components/NewVisitButtons';

interface Props {
  clientId: string;
  tab?: string;
  hasBackButton: boolean;
}

/** The client record, as a screen of its own or as the detail pane beside the list. */
export function ClientRecordView(props: Props): ReactElement {
  return (
    <ChartLoader clientId={props.clientId} hasBackButton={props.hasBackButton}>
      {chart => <LoadedRecord {...props} chart={chart} />}
    </ChartLoader>
  );
}

function LoadedRecord({ chart, tab, hasBackButton }: Props & { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const isCompact = useLayoutClass() === 'compact';
  const { roles } = useMembership().user;
  const { client } = chart;
  const [selectedKey, setSelectedKey] = useState(tab);
  const tabs = useAreas()
    .flatMap(area => area.recordTabs ?? [])
    .filter(candidate => candidate.isVisible?.(chart, roles) ?? true)
    .sort((first, second) => first.order - second.order);
  const defaultKey = client.type === 'prenatal' ? 'episodes' : 'visits';
  const selectedTab = tabs.find(({ key }) => key === (selectedKey ?? defaultKey)) ?? tabs[0];
  const showsTabList = isCompact && tab === undefined;
  const isSubpage = isCompact && !showsTabList;
  const episode = findCurrentEpisode(chart, today, formatter.settings.timezone);
  const identity = joinParts(
    client.dob && formatter.formatAge(client.dob, today),
    client.dob && t('client.born', { date: formatter.formatDate(client.dob) }),
    client.pronouns,
  );

  const header = (
    <StackHeader
      title={getFullName(client)}
      subtitle={isSubpage ? t(selectedTab.labelKey) : identity}
      hasBackButton={hasBackButton}
      actions={!isSubpage && <Slot name="clientHeaderActions" props={{ chart }} />}
    >
      <SafetyBanner chart={chart} />
      {!isCompact && (
        <TabStrip
          tabs={tabs.map(({ key, labelKey }) => ({ value: key, label: t(labelKey) }))}
          value={selectedTab.key}
          onChange={setSelectedKey}
        />
      )}
    </StackHeader>
  );
  return (
    <Screen header={header}>
      {showsTabList ? (
        <ScrollContent>
          {episode && <EpisodeSummaryCard chart={chart} episode={episode} />}
          {!episode &&
            (client.type === 'prenatal' ? (
              <AddEpisodeButton chart={chart} />
            ) : (
              <NewVisitButtons chart={chart} />
            ))}
          <Card paddingY="xs">
            <DividedList>
              {tabs.map(({ key, labelKey, icon }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  title={t(labelKey)}
                  onPress={() =>
                    navigation.push(ROUTES.clientRecord, { clientId: client.id, tab: key })
                  }
                />
              ))}
            </DividedList>
          </Card>
        </ScrollContent>
      ) : (
        <selectedTab.component chart={chart} />
      )}
    </Screen>
  );
}
