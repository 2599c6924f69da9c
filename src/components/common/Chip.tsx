import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RADIUS, SPACING, type Tone } from '../../styles/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Chip({ label, tone = 'primary', icon }: Props): ReactElement {
  return (
    <Container $tone={tone}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="labelMedium" color={tone}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.xs}px;
  max-width: 100%;
  padding: 1px 6px;
  border-radius: ${RADIUS.chip}px;
  border-left-width: 4px;
  border-left-color: ${({ theme, $tone }) => theme.colors[$tone]};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Subtle`]};
`;
