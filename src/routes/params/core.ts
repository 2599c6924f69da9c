import type { Visit } from '../../domain/records';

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
  ClientRecord: { clientId: string; tab?: string; episodeId?: string };
  ClientForm: { clientId?: string };
  EpisodeForm: { clientId: string; episodeId?: string };
  /** `kind` is that of a new visit; the default is `prenatal`. */
  Visit: { clientId: string; episodeId?: string; visitId?: string; kind?: Visit['kind'] };
};
