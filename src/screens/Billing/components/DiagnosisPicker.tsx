import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { TextBox } from '../../../components/common/TextBox';
import { MAX_LINE_DIAGNOSES } from '../../../domain/billing/claimProblems';
import { FORMATS, normalizeDiagnosisCode } from '../../../domain/billing/codes';
import { COMMON_DIAGNOSES, searchDiagnoses } from '../../../domain/billing/diagnoses';

const MAX_RESULTS = 8;

interface Props {
  codes: readonly string[];
  /** Offered while the search box is empty. */
  suggestedCodes: readonly string[];
  isDisabled: boolean;
  onChange(codes: string[]): void;
}

export function DiagnosisPicker({
  codes,
  suggestedCodes,
  isDisabled,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const typedCode = normalizeDiagnosisCode(query);
  const matches = query.trim()
    ? [...searchDiagnoses(query).slice(0, MAX_RESULTS), ...[typedCode].filter(FORMATS.diagnosis)]
    : suggestedCodes;
  const results = [...new Set(matches)].filter(code => !codes.includes(code));

  function addCode(code: string): void {
    // Weeks of gestation are never the principal diagnosis, so they stay last.
    const isGestation = (other: string): boolean => other.startsWith('Z3A');
    const all = [...codes, code];
    onChange([...all.filter(other => !isGestation(other)), ...all.filter(isGestation)]);
    setQuery('');
  }

  return (
    <Card title={t('billing.charge.fields.diagnosisCodes')} gap="sm">
      <DividedList>
        {codes.map(code => (
          <ListRow
            key={code}
            title={code}
            subtitle={COMMON_DIAGNOSES.get(code)}
            trailing={
              !isDisabled && (
                <IconButton
                  icon={X}
                  label={t('billing.diagnoses.remove', { code })}
                  onPress={() => onChange(codes.filter(other => other !== code))}
                />
              )
            }
          />
        ))}
      </DividedList>
      {isDisabled && codes.length === 0 && (
        <Text color="textSecondary">{t('common.notRecorded')}</Text>
      )}
      {!isDisabled && codes.length >= MAX_LINE_DIAGNOSES && (
        <Text variant="label" color="textSecondary">
          {t('billing.diagnoses.full')}
        </Text>
      )}
      {!isDisabled && codes.length < MAX_LINE_DIAGNOSES && (
        <>
          <TextBox
            label={t('billing.diagnoses.search')}
            placeholder={t('billing.diagnoses.search')}
            icon={Search}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => results.includes(typedCode) && addCode(typedCode)}
            autoCorrect={false}
            maxLength={60}
          />
          <DividedList>
            {results.map(code => (
              <ListRow
                key={code}
                icon={Plus}
                title={code}
                subtitle={COMMON_DIAGNOSES.get(code) ?? t('billing.diagnoses.useTyped')}
                onPress={() => addCode(code)}
              />
            ))}
          </DividedList>
          {query.trim() !== '' && matches.length === 0 && (
            <Text color="textSecondary">{t('billing.diagnoses.noMatch')}</Text>
          )}
        </>
      )}
    </Card>
  );
}
