import { normalizeText } from '../search';
import { normalizeDiagnosisCode } from './codes';

const TRIMESTERS = ['first', 'second', 'third'];

/** Expands a code whose last character is the trimester; `first` is the earliest that exists. */
function expandTrimesters(stem: string, description: string, first = 1): [string, string][] {
  return TRIMESTERS.map((name, index): [string, string] => [
    `${stem}${index + 1}`,
    `${description}, ${name} trimester`,
  ]).slice(first - 1);
}

const WEEK_CODES = Array.from({ length: 35 }, (_, index): [string, string] => [
  `Z3A.${String(index + 8).padStart(2, '0')}`,
  `${index + 8} weeks gestation`,
]);

/** ICD-10-CM codes that midwives commonly use, with shortened descriptions. */
export const COMMON_DIAGNOSES = new Map<string, string>([
  ...expandTrimesters('Z34.0', 'Normal first pregnancy'),
  ...expandTrimesters('Z34.8', 'Other normal pregnancy'),
  ...expandTrimesters('Z34.9', 'Normal pregnancy, unspecified'),
  ['Z32.01', 'Pregnancy test, positive'],
  ['Z36.85', 'Antenatal screening for group B strep'],
  ['Z36.89', 'Other antenatal screening'],
  ['Z29.13', 'Rh immune globulin prophylaxis'],
  ...expandTrimesters('O09.51', 'First pregnancy at 35 or older'),
  ...expandTrimesters('O09.52', 'Later pregnancy at 35 or older'),
  ...expandTrimesters('O13.', 'Gestational hypertension'),
  ...expandTrimesters('O14.9', 'Pre-eclampsia, unspecified', 2),
  ...expandTrimesters('O23.4', 'Urinary tract infection in pregnancy'),
  ...expandTrimesters('O30.00', 'Twin pregnancy'),
  ...expandTrimesters('O99.01', 'Anemia complicating pregnancy'),
  ['O02.1', 'Missed miscarriage'],
  ['O03.9', 'Complete or unspecified miscarriage without complication'],
  ['O20.0', 'Threatened miscarriage'],
  ['O21.0', 'Mild hyperemesis gravidarum'],
  ['O24.410', 'Gestational diabetes, diet controlled'],
  ['O32.1XX0', 'Care for breech presentation'],
  ['O34.211', 'Low transverse scar from previous cesarean'],
  ['O36.4XX0', 'Care for intrauterine death'],
  ['O36.8130', 'Decreased fetal movements, third trimester'],
  ['O42.92', 'Rupture of membranes before labor, at term'],
  ['O47.03', 'False labor before 37 weeks, third trimester'],
  ['O47.1', 'False labor at or after 37 weeks'],
  ['O48.0', 'Post-term pregnancy'],
  ['O99.820', 'Group B strep carrier, in pregnancy'],
  ['O99.824', 'Group B strep carrier, in childbirth'],
  ['O80', 'Full-term uncomplicated delivery'],
  ['O60.14X0', 'Preterm labor and delivery, third trimester'],
  ['O62.1', 'Secondary uterine inertia (arrested active phase)'],
  ['O62.3', 'Precipitate labor'],
  ['O63.0', 'Prolonged first stage'],
  ['O63.1', 'Prolonged second stage'],
  ['O66.0', 'Shoulder dystocia'],
  ['O70.0', 'First degree perineal laceration'],
  ['O70.1', 'Second degree perineal laceration'],
  ['O70.21', 'Third degree perineal laceration, IIIa'],
  ['O70.22', 'Third degree perineal laceration, IIIb'],
  ['O70.23', 'Third degree perineal laceration, IIIc'],
  ['O70.3', 'Fourth degree perineal laceration'],
  ['O72.1', 'Immediate postpartum hemorrhage'],
  ['O73.0', 'Retained placenta without hemorrhage'],
  ['O75.81', 'Maternal exhaustion in labor'],
  ['O76', 'Abnormal fetal heart rate in labor'],
  ['O77.0', 'Meconium in amniotic fluid'],
  ['Z37.0', 'Single live birth'],
  ['Z37.1', 'Single stillbirth'],
  ['Z37.2', 'Twins, both liveborn'],
  ['Z37.3', 'Twins, one liveborn and one stillborn'],
  ['Z37.4', 'Twins, both stillborn'],
  ['Z39.0', 'Care of mother immediately after delivery'],
  ['Z39.1', 'Care of lactating mother'],
  ['Z39.2', 'Routine postpartum follow-up'],
  ['O91.23', 'Nonpurulent mastitis with lactation'],
  ['O92.13', 'Cracked nipple with lactation'],
  ['F53.0', 'Postpartum depression'],
  ['Z13.32', 'Screening for maternal depression'],
  ['Z38.00', 'Single liveborn, born vaginally in hospital'],
  ['Z38.1', 'Single liveborn, born outside hospital'],
  ['Z38.4', 'Twin liveborn, born outside hospital'],
  ['Z00.110', 'Newborn health exam, under 8 days old'],
  ['Z00.111', 'Newborn health exam, 8 to 28 days old'],
  ['Z00.129', 'Routine child health exam, no abnormal findings'],
  ['Z13.228', 'Screening for metabolic disorders'],
  ['P22.1', 'Transient tachypnea of newborn'],
  ['P59.9', 'Neonatal jaundice'],
  ['P92.5', 'Neonatal difficulty feeding at breast'],
  ['Q38.1', 'Ankyloglossia (tongue-tie)'],
  ['Z00.00', 'Adult general exam, no abnormal findings'],
  ['Z01.419', 'Routine gynecological exam, no abnormal findings'],
  ['Z11.3', 'Screening for sexually transmitted infections'],
  ['Z12.4', 'Cervical cancer screening'],
  ['Z23', 'Immunization'],
  ['Z30.09', 'Contraception counseling'],
  ['Z30.430', 'IUD insertion'],
  ['Z30.432', 'IUD removal'],
  ['Z31.69', 'Preconception counseling'],
  ['N39.0', 'Urinary tract infection'],
  ['N76.0', 'Acute vaginitis'],
  ['Z3A.01', 'Less than 8 weeks gestation'],
  ...WEEK_CODES,
  ['Z3A.49', 'More than 42 weeks gestation'],
]);

/** The listed codes that start with `query`, or whose description has all of its words. */
export function searchDiagnoses(query: string): string[] {
  const words = normalizeText(query).split(' ');
  const prefix = normalizeDiagnosisCode(query);
  return [...COMMON_DIAGNOSES]
    .filter(
      ([code, description]) =>
        code.startsWith(prefix) || words.every(word => normalizeText(description).includes(word)),
    )
    .map(([code]) => code);
}
