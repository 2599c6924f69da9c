import { normalizeText } from '../search';

/** The headings that other systems and people use for each column, without case or spaces. */
const HEADINGS = {
  firstName: 'firstname first givenname forename fname namefirst',
  lastName: 'lastname last surname familyname lname namelast',
  fullName: 'name fullname client patient',
  preferredName: 'preferredname nickname goesby',
  pronouns: 'pronouns',
  dob: 'dob birthdate dateofbirth birthday born',
  sex: 'sex gender sexatbirth',
  type: 'type',
  phone: 'phone phonenumber mobile mobilephone cell cellphone telephone tel homephone primaryphone',
  email: 'email emailaddress',
  street: 'street address streetaddress address1 addressline1 homeaddress',
  street2: 'address2 addressline2 street2 apartment apt unit',
  city: 'city town',
  state: 'state province',
  postalCode: 'zip zipcode postalcode postcode',
  emergencyContactName: 'emergencycontact emergencycontactname emergencyname',
  emergencyContactPhone: 'emergencyphone emergencycontactphone emergencycontactnumber',
  edd: 'edd edc edb due duedate estimatedduedate expectedduedate estimateddateofdelivery',
  lmp: 'lmp lmpdate lastperiod lastmenstrualperiod firstdayoflastperiod',
  allergies: 'allergies allergy',
  bloodType: 'bloodtype bloodgroup blood abo aborh',
  rh: 'rh rhfactor rhd rhtype',
  insurerName:
    'insurer insurername insurance insurancecompany insurancename insuranceprovider insurancecarrier carrier primaryinsurance',
  memberId:
    'memberid membernumber memberno insuranceid subscriberid policynumber policyid policyno',
} as const;

export type ImportColumn = keyof typeof HEADINGS;
/** What each column of the file holds, by its index. Null is a column that is not imported. */
export type ColumnMapping = readonly (ImportColumn | null)[];

export const IMPORT_COLUMNS = Object.keys(HEADINGS) as ImportColumn[];
export const DATE_COLUMNS = ['dob', 'edd', 'lmp'] as const satisfies ImportColumn[];
/** Only clinical staff can write what these hold. */
export const CLINICAL_COLUMNS: ImportColumn[] = ['edd', 'lmp', 'allergies', 'bloodType', 'rh'];

export type DateColumn = (typeof DATE_COLUMNS)[number];

const OPTIONAL_AFFIXES = [/^(client|patient)/, /^(client|patient)s/, /number$/];
const COLUMNS_BY_HEADING = new Map(
  IMPORT_COLUMNS.flatMap(column =>
    HEADINGS[column].split(' ').map(heading => [heading, column] as const),
  ),
);

/** Reads "Patient D.O.B. (mm/dd/yyyy)" as `dob`. */
export function matchHeading(heading: string): ImportColumn | null {
  const [fullKey, key] = [heading, heading.replace(/\(.*\)/, '')].map(text =>
    normalizeText(text.replace('#', 'number')).replace(/[^a-z0-9]/g, ''),
  );
  // Every column about allergies is kept, because a dropped one can harm the client.
  if (key.includes('allerg') && !/reaction|severity|noknown|review|date/.test(key)) {
    return 'allergies';
  }
  const keys = [fullKey, key, ...OPTIONAL_AFFIXES.map(affix => key.replace(affix, ''))];
  // "Client number" is an identifier from the old system, not a name.
  return /^(client|patient)number$/.test(key)
    ? null
    : (keys.map(candidate => COLUMNS_BY_HEADING.get(candidate)).find(Boolean) ?? null);
}

/** Sets one file column. Only allergies can come from several, so any other previous one is cleared. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  column: ImportColumn | null,
): ColumnMapping {
  return mapping.map((current, index) => {
    if (index === columnIndex) {
      return column;
    }
    return current === column && column !== 'allergies' ? null : current;
  });
}

/** Of two headings for the same column, the first is used. */
export function matchColumns(headings: readonly string[]): ColumnMapping {
  const matches = headings.map(matchHeading);
  return matches.map((column, index) =>
    column === 'allergies' || matches.indexOf(column) === index ? column : null,
  );
}

export function hasNameColumn(mapping: ColumnMapping): boolean {
  return mapping.includes('lastName') || mapping.includes('fullName');
}
