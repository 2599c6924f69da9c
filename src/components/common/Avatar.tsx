import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getInitials } from '../../domain/names';
import { Text } from './Text';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  return (
    <Circle $size={size} aria-hidden>
      <Text
        variant={size > 48 ? 'heading' : 'labelStrong'}
        color="primary"
        maxFontSizeMultiplier={1.2}
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

const Circle = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.primarySubtle};
`;
