import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { countBabies, hasUnbornBaby, type LaborChart } from '../../../domain/labor/birthChart';
import { listUnbornBabies } from '../../../domain/labor/timers';
import { getBabyLetter, type BabyLetter, type EntryKind } from '../../../domain/labor/types';
import { useHasLargeText } from '../../../styles/fontScale';
import { useLayoutClass } from '../../../styles/useLayoutClass';
import type { EntrySheets } from '../useEntrySheets';
import { ActionTile } from './ActionTile';
import { ENTRY_ICONS } from './entryIcons';

/** The tiles and the main buttons share a row when both fit. */
const GROUP_WIDTH = 340;

interface QuickEntry {
  kind: EntryKind;
  baby?: BabyLetter;
}

interface Props {
  birth: LaborChart;
  view: 'labor' | 'postpartum';
  sheets: EntrySheets;
  /** Adds "Baby born", for layouts in which the stage bar scrolls out of view. */
  onBirth?(): void;
}

/** Each baby has its own button, so a twin's reading takes no more touches than a singleton's. */
function listQuickEntries(birth: LaborChart, view: Props['view']): [QuickEntry[], QuickEntry[]] {
  if (view === 'postpartum') {
    const babies = birth.attendedNewborns
      .filter(newborn => newborn.outcome !== 'stillbirth')
      .map(newborn => ({ kind: 'babyVitals', baby: getBabyLetter(newborn) }) as const);
    return [[{ kind: 'vitals' }], [...babies, { kind: 'medication' }, { kind: 'event' }]];
  }
  const babies: BabyLetter[] = hasUnbornBaby(birth) ? listUnbornBabies(birth) : ['A'];
  return [
    babies.map(baby => ({ kind: 'heartTones', baby })),
    (['vitals', 'exam', 'contractions', 'medication', 'event'] as const).map(kind => ({ kind })),
  ];
}

export function QuickEntryBar({ birth, view, sheets, onBirth }: Props): ReactElement {
  const { t } = useTranslation();
  const layoutClass = useLayoutClass();
  const hasLargeText = useHasLargeText();
  const [mainEntries, otherEntries] = listQuickEntries(birth, view);
  const isMultiple = countBabies(birth) > 1;
  const offersBirth = onBirth && hasUnbornBaby(birth) && birth.labor.status !== 'stopped';
  const isCrowded = layoutClass === 'compact' && (mainEntries.length > 1 || hasLargeText);

  function getProps({ kind, baby }: QuickEntry) {
    const labelKey =
      kind === 'vitals' && view === 'postpartum'
        ? 'labor.motherVitals'
        : `laborEntry.fields.kindOptions.${kind}`;
    return {
      label: t(baby && isMultiple ? `labor.entryForBaby.${kind}` : labelKey, { baby }),
      icon: ENTRY_ICONS[kind],
      onPress: () => (kind === 'event' ? sheets.openEvents() : sheets.openNew({ kind, baby })),
    };
  }

  const mainButtons = mainEntries.map(entry => {
    const { icon, ...props } = getProps(entry);
    return <Button key={props.label} {...props} icon={isCrowded ? undefined : icon} isLarge grow />;
  });
  if (layoutClass === 'expanded') {
    return (
      <>
        {mainButtons}
        {otherEntries.map(getProps).map(props => (
          <Button key={props.label} {...props} variant="secondary" isLarge grow />
        ))}
      </>
    );
  }
  const tiles = otherEntries
    .map(getProps)
    .map(props => <ActionTile key={props.label} {...props} />);
  if (view === 'postpartum' && !offersBirth) {
    return (
      <Row grow gap="xs" wrap>
        {[...mainEntries, ...otherEntries].map(getProps).map(props => (
          <ActionTile key={props.label} {...props} />
        ))}
      </Row>
    );
  }
  return (
    <Row grow gap="sm" wrap>
      <Row gap="xs" wrap basis={GROUP_WIDTH}>
        {tiles}
      </Row>
      <Row gap="sm" wrap basis={GROUP_WIDTH}>
        {offersBirth && (
          <Button label={t('labor.babyBorn')} variant="secondary" isLarge grow onPress={onBirth} />
        )}
        {mainButtons}
      </Row>
    </Row>
  );
}
