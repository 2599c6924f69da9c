import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSeverityTone, type Finding } from '../../domain/alerts/finding';
import { Chip } from '../common/Chip';

/** A finding's name, or the reading in `label` that raised it. */
export function FindingChip({
  finding,
  label,
}: {
  finding: Finding;
  label?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      icon={TriangleAlert}
      label={label ?? t(`findings.${finding.name}`)}
      tone={getSeverityTone(finding.severity)}
    />
  );
}
