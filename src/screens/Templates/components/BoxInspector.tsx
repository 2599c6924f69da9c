import Signature from 'lucide-react-native/icons/signature';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Checkbox } from '../../../components/common/Checkbox';
import { Column, Row } from '../../../components/common/Layout';
import { OptionGroup } from '../../../components/common/OptionGroup';
import { Text } from '../../../components/common/Text';
import { TextBox } from '../../../components/common/TextBox';
import { getBoxLabel } from '../../../components/Signing/describeBox';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/fields/validation';
import type { BoxType, TemplateBox } from '../../../domain/paperwork/boxes';
import { useIsShortWindow, useLayoutClass } from '../../../styles/useLayoutClass';

const BOX_TOOLS = [
  { type: 'text', icon: TextCursorInput },
  { type: 'check', icon: SquareCheck },
  { type: 'signature', icon: Signature },
] as const;
const PREFILLS = ['name', 'dob', 'date'] as const;

interface ButtonsProps {
  isDisabled: boolean;
  onAdd(type: BoxType): void;
}

export function AddBoxButtons({ isDisabled, onAdd }: ButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShortWindow();
  const isCompact = useLayoutClass() === 'compact' || isShort;
  return (
    <Card padding="xs">
      <Row wrap>
        {BOX_TOOLS.map(({ type, icon }) => (
          <Button
            key={type}
            label={t(`template.tools.${type}`)}
            accessibilityLabel={t(`template.addBox.${type}`)}
            icon={isCompact ? undefined : icon}
            variant="text"
            isDisabled={isDisabled}
            onPress={() => onAdd(type)}
            grow
          />
        ))}
      </Row>
    </Card>
  );
}

interface Props {
  box: TemplateBox;
  onChange(box: TemplateBox): void;
}

export function BoxInspector({ box, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  function togglePrefill(value: string): void {
    onChange({ ...box, prefill: PREFILLS.find(name => name === value && name !== box.prefill) });
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {t('template.boxLabel')}
        </Text>
        <TextBox
          label={t('template.boxLabel')}
          value={box.label ?? ''}
          placeholder={getBoxLabel(t, box)}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          onChangeText={label => onChange({ ...box, label })}
        />
      </Column>
      {box.type === 'text' && (
        <Column gap="xs">
          <Text variant="label" color="textSecondary">
            {t('template.prefill')}
          </Text>
          <OptionGroup
            label={t('template.prefill')}
            options={PREFILLS.map(value => ({ value, label: t(`template.prefills.${value}`) }))}
            selectedValues={box.prefill ? [box.prefill] : []}
            onToggle={togglePrefill}
          />
        </Column>
      )}
      <Checkbox
        label={t('template.required')}
        isChecked={box.required}
        onChange={required => onChange({ ...box, required })}
      />
    </>
  );
}
