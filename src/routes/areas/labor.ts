import type { Area } from '../../contexts/AreasContext';
import { EmergencyScreen } from '../../screens/Labor/EmergencyScreen';
import {
  EpisodeBirthCard,
  EpisodeLaborButton,
  EpisodeTransferButton,
} from '../../screens/Labor/EpisodeBirthSlots';
import { LaborDetailsScreen } from '../../screens/Labor/LaborDetailsScreen';
import { LaborScreen } from '../../screens/Labor/LaborScreen';
import { PostpartumRecordScreen } from '../../screens/Labor/PostpartumRecordScreen';
import { ChildBirthCard } from '../../screens/Newborns/ChildBirthCard';
import { NewbornScreen } from '../../screens/Newborns/NewbornScreen';
import { HospitalOutcomeScreen } from '../../screens/Transfers/HospitalOutcomeScreen';
import { TransferFormScreen } from '../../screens/Transfers/TransferFormScreen';
import { TransferScreen } from '../../screens/Transfers/TransferScreen';
import { ROUTES } from '../types';

export const LABOR_AREA: Area = {
  screens: {
    [ROUTES.labor]: LaborScreen,
    [ROUTES.laborDetails]: LaborDetailsScreen,
    [ROUTES.emergency]: EmergencyScreen,
    [ROUTES.newborn]: NewbornScreen,
    [ROUTES.postpartumRecord]: PostpartumRecordScreen,
    [ROUTES.transfer]: TransferScreen,
    [ROUTES.transferForm]: TransferFormScreen,
    [ROUTES.hospitalOutcome]: HospitalOutcomeScreen,
  },
  slots: {
    episodeActions: [EpisodeTransferButton, EpisodeLaborButton],
    episodeSections: [EpisodeBirthCard],
    demographicsSections: [ChildBirthCard],
  },
};
