import { createContext, useContext, useMemo } from 'react';
import { createLocale } from '../locales';
import { useSettings } from './useSettings';

const LocaleContext = createContext(null);

export function LocaleProvider({ children }) {
  const { mode, use24h, afghanMonthsEnabled, lunarVariant, corrections } = useSettings();
  const locale = useMemo(
    () => createLocale({ mode, use24h, afghanMonthsEnabled, lunarVariant, corrections }),
    [mode, use24h, afghanMonthsEnabled, lunarVariant, corrections],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export const useLocale = () => useContext(LocaleContext);
