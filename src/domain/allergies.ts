import { listRecords, type Chart } from './chart';
import type { RecordOf } from './records';
import { normalizeText } from './search';

/** Names of one drug or drug class. An allergy to one member matches every other. */
const DRUG_FAMILIES = [
  [
    'penicillin',
    'pcn',
    'ampicillin',
    'amoxicillin',
    'augmentin',
    'cefazolin',
    'ancef',
    'cephalexin',
    'keflex',
    'cephalosporin',
  ],
  ['nsaid', 'ibuprofen', 'advil', 'motrin', 'naproxen', 'aspirin', 'ketorolac'],
  ['acetaminophen', 'tylenol', 'paracetamol'],
  ['lidocaine', 'xylocaine', 'bupivacaine'],
  ['oxytocin', 'pitocin'],
  ['misoprostol', 'cytotec'],
  ['methylergonovine', 'methergine', 'ergot'],
  ['tranexamic', 'txa'],
  ['erythromycin', 'azithromycin', 'macrolide'],
  ['immune globulin', 'rhogam', 'rhophylac'],
  ['tdap', 'dtap', 'tetanus', 'pertussis'],
  ['influenza', 'flu shot', 'flu vaccine'],
  ['vitamin k', 'phytonadione'],
];

/** The first allergy that names the drug or a member of its family. It is no interaction check. */
export function findMatchingAllergy(
  chart: Chart,
  drugName: string,
): RecordOf<'allergies'> | undefined {
  const drug = normalizeText(drugName);
  if (drug.length < 3) {
    return undefined;
  }
  const names = DRUG_FAMILIES.filter(family => family.some(name => drug.includes(name))).flat();
  return listRecords(chart, 'allergies').find(allergy => {
    const substance = normalizeText(allergy.substance);
    return (
      (substance !== '' && drug.includes(substance)) ||
      [drug, ...names].some(name => substance.includes(name))
    );
  });
}
