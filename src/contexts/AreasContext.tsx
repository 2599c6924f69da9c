import type { ComponentType, ReactElement } from 'react';
import type { IconComponent } from '../components/common/Icon';
import type { Chart } from '../domain/chart';
import type { Client, Episode, RecordOf, Role, Visit } from '../domain/records';
import type { RootStackParamList, ScreenProps, TabParamList } from '../routes/types';
import { createRequiredContext } from './createRequiredContext';

/** The points at which one area's screen shows the components of others, with their props. */
export interface SlotProps {
  /** Mounted with the navigator, also behind the lock screen. */
  background: object;
  clientBadges: { client: Client };
  clientHeaderActions: { chart: Chart };
  /** Cards beside the client list while no client is chosen. */
  clientListOverview: object;
  /** Cards below the demographics. */
  demographicsSections: { chart: Chart };
  emptyClientListActions: object;
  episodeActions: { chart: Chart; episode: Episode };
  /** Cards below the episode's flowsheet and charts. */
  episodeFooterSections: { chart: Chart; episode: Episode };
  episodeSections: { chart: Chart; episode: Episode };
  /** Cards below the fields of a saved visit. */
  visitSections: { chart: Chart; visit: Visit };
  /** Mounted for as long as the workspace is open, also in the kiosk. Draws nothing. */
  workspaceTasks: object;
  /** Details and buttons of a review item. Each component returns null for the kinds of others. */
  reviewItemActions: { item: RecordOf<'reviewItems'> };
}

export interface NavigationItem {
  route: keyof TabParamList;
  labelKey: string;
  icon: IconComponent;
  component: ComponentType;
  /** Has a bottom tab on a phone; the other items are listed under More. */
  isPrimary?: boolean;
  roles?: readonly Role[];
  useBadgeCount?(): number;
}

interface RecordTab {
  key: string;
  labelKey: string;
  icon: IconComponent;
  /** Position among the tabs of all areas. */
  order: number;
  component: ComponentType<{ chart: Chart }>;
  isVisible?(chart: Chart, roles: readonly Role[]): boolean;
}

/** What one area of the product adds to the navigator and to shared screens. */
export interface Area {
  screens?: { [Name in keyof RootStackParamList]?: ComponentType<ScreenProps<Name>> };
  navigationItems?: readonly NavigationItem[];
  recordTabs?: readonly RecordTab[];
  slots?: { [Name in keyof SlotProps]?: readonly ComponentType<SlotProps[Name]>[] };
}

export const [AreasContext, useAreas] = createRequiredContext<readonly Area[]>('AreasContext');

interface Props<Name extends keyof SlotProps> {
  name: Name;
  props: SlotProps[Name];
}

/** Renders what the areas contribute to the slot `name`, in the order of the areas. */
export function Slot<Name extends keyof SlotProps>({ name, props }: Props<Name>): ReactElement {
  const components = useAreas().flatMap(
    area => (area.slots?.[name] ?? []) as ComponentType<object>[],
  );
  return (
    <>
      {components.map((Component, index) => (
        <Component key={index} {...props} />
      ))}
    </>
  );
}
