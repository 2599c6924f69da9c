export const CORE_ROUTES = {
  tabs: 'Tabs',
  clients: 'Clients',
  more: 'More',
  sync: 'Sync',
  clientRecord: 'ClientRecord',
  clientForm: 'ClientForm',
  episodeForm: 'EpisodeForm',
  visit: 'Visit',
} as const;

export type CoreTabParams = {
  Clients: { selectedClientId?: string } | undefined;
  More: undefined;
  Sync: undefined;
};

export type CoreStackParams = {
  ClientRecord: { clientId: string; tab?: string };
  ClientForm: { clientId?: string };
  EpisodeForm: { clientId: string; episodeId?: string };
  Visit: { clientId: string; episodeId?: string; visitId?: string };
};
