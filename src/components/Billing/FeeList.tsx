import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import type { Fee } from '../../domain/billing/types';
import { normalizeText } from '../../domain/search';
import { joinParts } from '../../services/formatting/formatter';
import { describeProcedure } from '../../services/formatting/ledger';
import { DividedList } from '../common/ListRow';
import { Text } from '../common/Text';
import { TextBox } from '../common/TextBox';
import { AmountRow } from './AmountRow';

const MAX_ROWS = 30;
const SEARCH_FROM_COUNT = 8;

interface Props {
  fees: readonly Fee[];
  onPress(fee: Fee): void;
}

export function FeeList({ fees, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const term = normalizeText(query);
  const matches = fees.filter(
    fee => !term || normalizeText(`${describeProcedure(fee)} ${fee.description}`).includes(term),
  );

  function describeKinds(key: string, kinds: Fee['defaultFor']): string | undefined {
    const names = kinds?.map(kind => t(`billing.serviceKinds.${kind}`).toLowerCase());
    return names?.length ? t(key, { kinds: names.join(', ') }) : undefined;
  }

  function describeFee(fee: Fee): string {
    return joinParts(
      describeProcedure(fee),
      fee.kind === 'package'
        ? describeKinds('billing.fee.covers', fee.coveredServices)
        : describeKinds('billing.fee.defaultFor', fee.defaultFor),
      fee.effectiveFrom && t('billing.fee.from', { date: formatter.formatDate(fee.effectiveFrom) }),
      fee.effectiveTo && t('billing.fee.through', { date: formatter.formatDate(fee.effectiveTo) }),
    );
  }

  return (
    <>
      {fees.length >= SEARCH_FROM_COUNT && (
        <TextBox
          label={t('billing.fee.search')}
          placeholder={t('billing.fee.search')}
          icon={Search}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      <DividedList>
        {matches.slice(0, MAX_ROWS).map(fee => (
          <AmountRow
            key={fee.id}
            title={fee.description}
            subtitle={describeFee(fee)}
            cents={fee.amountCents}
            onPress={() => onPress(fee)}
          />
        ))}
      </DividedList>
      {matches.length === 0 && <Text color="textSecondary">{t('billing.fee.noMatch')}</Text>}
      {matches.length > MAX_ROWS && (
        <Text variant="label" color="textSecondary">
          {t('billing.fee.more', { count: matches.length - MAX_ROWS })}
        </Text>
      )}
    </>
  );
}
