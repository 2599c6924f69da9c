import type { TFunction } from 'i18next';
import type { ViewStyle } from 'react-native';
import type { Size, TemplateBox } from '../../domain/paperwork/boxes';

export function getBoxLabel(t: TFunction, box: TemplateBox): string {
  return box.label?.trim() || t(`template.defaultLabels.${box.prefill ?? box.type}`);
}

export interface BoxFrame extends Size {
  left: number;
  top: number;
}

/** The box's position on a page that is displayed at `displaySize`. */
export function getBoxFrame(box: TemplateBox, displaySize: Size): BoxFrame & ViewStyle {
  return {
    position: 'absolute',
    left: box.x * displaySize.width,
    top: box.y * displaySize.height,
    width: box.w * displaySize.width,
    height: box.h * displaySize.height,
  };
}
