import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Formatter, type RegionalSettings } from '../services/formatting/formatter';

/** The practice's time zone and units. The default serves screens that have no practice yet. */
export const RegionalContext = createContext<RegionalSettings>({ timezone: 'UTC', units: 'us' });

export function useRegionalSettings(): RegionalSettings {
  return useContext(RegionalContext);
}

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const settings = useRegionalSettings();
  return useMemo(() => new Formatter(t, settings), [t, settings]);
}
