import { assessPrenatalVisit } from '../alerts/maternal';
import { findRecord, listAmendedRecords, listRecords, type Amended, type Chart } from '../chart';
import { countDaysBetween, toCalendarDate, type CalendarDate } from '../dates';
import { calculateGestationalAge } from '../dating';
import {
  buildBirthChart,
  getLaborStatus,
  listEpisodeRecords,
  type BirthChart,
} from '../labor/birthChart';
import { deriveChildClientId } from '../labor/ids';
import { summarizeLabor } from '../labor/summary';
import { flattenDocument } from '../paths';
import type { Episode, Visit } from '../records';
import { getVisitGestation } from '../visits';
import {
  suggestBirthCodes,
  suggestFalseLaborCodes,
  suggestInfantCode,
  suggestPrenatalCodes,
} from './suggestions';
import type { BillingAccount, Charge, PlaceOfService, ServiceKind } from './types';

const PLACES_OF_SERVICE: Record<string, PlaceOfService> = {
  home: '12',
  birthCenter: '25',
  hospital: '21',
};

/** Charted care, as the values of its charge. */
export interface Service {
  serviceKind: ServiceKind;
  serviceDate: CalendarDate;
  episodeId: string | null;
  visitId?: string;
  laborId?: string;
  newbornId?: string;
  providerId: string | null;
  placeOfService: PlaceOfService | null;
  diagnosisCodes: string[];
}

type ServiceSource = Partial<Pick<Charge, 'serviceKind' | 'visitId' | 'laborId' | 'newbornId'>>;

export function getSourceId(source: ServiceSource): string | undefined {
  return source.visitId ?? source.laborId ?? source.newbornId ?? undefined;
}

/** Equal for a service and its charges. */
export function getServiceKey(source: ServiceSource): string {
  return `${source.serviceKind}:${getSourceId(source)}`;
}

function suggestVisitCodes(chart: Chart, visit: Amended<Visit>, timezone: string): string[] {
  const episode = findRecord(chart, 'episodes', visit.episodeId);
  const { dob } = chart.client;
  if (visit.kind === 'prenatal' && episode) {
    const gestationDays = getVisitGestation(visit, episode, timezone);
    const values = flattenDocument(visit);
    const hasFindings = assessPrenatalVisit(values, { ...episode, gestationDays }).length > 0;
    // A visit with an alert may not be routine care, so the biller chooses its diagnosis.
    return gestationDays === null || hasFindings
      ? []
      : suggestPrenatalCodes(chart, episode, gestationDays);
  }
  if (visit.kind === 'postpartumInfant' && dob) {
    return [suggestInfantCode(countDaysBetween(dob, toCalendarDate(visit.date, timezone)))];
  }
  return visit.kind === 'postpartumMother' ? ['Z39.2'] : [];
}

function listVisitServices(chart: Chart, timezone: string): Service[] {
  return listAmendedRecords(chart, 'visits')
    .filter(visit => !visit.isEnteredInError)
    .map(visit => ({
      serviceKind: visit.kind,
      serviceDate: toCalendarDate(visit.date, timezone),
      episodeId: visit.episodeId ?? null,
      visitId: visit.id,
      providerId: visit.signedBy ?? visit.createdBy,
      placeOfService: '11',
      diagnosisCodes: suggestVisitCodes(chart, visit, timezone),
    }));
}

function describeAttendance(
  birth: BirthChart,
): Pick<Service, 'episodeId' | 'providerId' | 'placeOfService'> {
  const { episode, labor } = birth;
  const summary = summarizeLabor(birth);
  const place = birth.attendedNewborns.length > 0 ? summary.birthplace : episode.plannedBirthplace;
  return {
    episodeId: episode.id,
    providerId:
      summary.attendantId ?? labor?.attendantId ?? labor?.signedBy ?? labor?.createdBy ?? null,
    placeOfService: PLACES_OF_SERVICE[place ?? ''] ?? null,
  };
}

function suggestLaborCodes(birth: BirthChart, date: CalendarDate): string[] {
  const gestationDays = calculateGestationalAge(birth.episode.edd, date);
  if (gestationDays === null) {
    return [];
  }
  if (birth.labor?.status === 'stopped') {
    return suggestFalseLaborCodes(gestationDays);
  }
  return birth.attendedNewborns.length > 0 ? suggestBirthCodes(birth, gestationDays) : [];
}

/** A labor is billable once it has ended, with or without a birth; a birth only when attended. */
function listBirthServices(chart: Chart, episode: Episode, timezone: string): Service[] {
  const labors = listEpisodeRecords(chart, 'labors', episode.id)
    .filter(labor => !labor.isEnteredInError && getLaborStatus(labor) !== 'active')
    .map((labor): Service => {
      const birth = buildBirthChart(chart, episode, labor.id);
      const serviceDate = toCalendarDate(birth.entries[0]?.at ?? labor.createdAt, timezone);
      const birthAt = birth.attendedNewborns[0]?.birthAt;
      return {
        ...describeAttendance(birth),
        serviceKind: 'labor',
        serviceDate,
        laborId: labor.id,
        diagnosisCodes: suggestLaborCodes(
          birth,
          birthAt ? toCalendarDate(birthAt, timezone) : serviceDate,
        ),
      };
    });
  const birth = buildBirthChart(chart, episode);
  const births = birth.attendedNewborns.map((newborn): Service => {
    const serviceDate = toCalendarDate(newborn.birthAt, timezone);
    return {
      ...describeAttendance(birth),
      serviceKind: 'birth',
      serviceDate,
      newbornId: newborn.id,
      diagnosisCodes: suggestLaborCodes(birth, serviceDate),
    };
  });
  return [...labors, ...births];
}

/** The baby's care at birth, which is charted in the mother's record. */
function listNewbornServices(clientId: string, motherChart: Chart, timezone: string): Service[] {
  return listRecords(motherChart, 'episodes').flatMap(episode => {
    const birth = buildBirthChart(motherChart, episode);
    const attendance = describeAttendance(birth);
    const codes = attendance.placeOfService === '21' ? ['Z38.00', 'Z38.30'] : ['Z38.1', 'Z38.4'];
    return birth.attendedNewborns
      .filter(newborn => (newborn.childClientId ?? deriveChildClientId(newborn.id)) === clientId)
      .map(newborn => ({
        ...attendance,
        serviceKind: 'newborn',
        serviceDate: toCalendarDate(newborn.birthAt, timezone),
        newbornId: newborn.id,
        diagnosisCodes: codes.slice(birth.newborns.length - 1, birth.newborns.length),
      }));
  });
}

export function listPostedCharges(chart: Chart): Charge[] {
  return listRecords(chart, 'charges').filter(charge => !charge.voidedAt);
}

function isCoveredByPackage({ chart, motherChart }: BillingAccount, service: Service): boolean {
  const charges = [chart, motherChart].flatMap(owner => (owner ? listPostedCharges(owner) : []));
  return (
    chart.client.payer !== 'insurance' &&
    charges.some(
      charge =>
        charge.episodeId === service.episodeId &&
        charge.coveredServices?.includes(service.serviceKind),
    )
  );
}

/** The services without a posted charge, oldest first. `readUnbilledServices` is its SQL form. */
export function listUnchargedServices(
  account: BillingAccount,
  timezone: string,
): { unbilled: Service[]; covered: Service[] } {
  const { chart, motherChart } = account;
  const chargedKeys = new Set(listPostedCharges(chart).map(getServiceKey));
  const services = [
    ...listVisitServices(chart, timezone),
    ...listRecords(chart, 'episodes').flatMap(episode =>
      listBirthServices(chart, episode, timezone),
    ),
    ...(motherChart ? listNewbornServices(chart.client.id, motherChart, timezone) : []),
  ]
    .filter(service => !chargedKeys.has(getServiceKey(service)))
    .sort((first, second) => Date.parse(first.serviceDate) - Date.parse(second.serviceDate));
  return {
    unbilled: services.filter(service => !isCoveredByPackage(account, service)),
    covered: services.filter(service => isCoveredByPackage(account, service)),
  };
}
