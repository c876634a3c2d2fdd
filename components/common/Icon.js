import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';

const DIRECTIONAL_ICONS = {
  back: { ltr: 'arrow-left', rtl: 'arrow-right' },
  previous: { ltr: 'chevron-left', rtl: 'chevron-right' },
  next: { ltr: 'chevron-right', rtl: 'chevron-left' },
};

/** A decorative icon. `name` is a Feather name, or "back", "previous" or "next". */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }) {
  const { direction } = useLocale();
  const { colors } = useTheme();
  const featherName = DIRECTIONAL_ICONS[name]?.[direction] ?? name;
  return <Feather name={featherName} size={size} color={colors[color]} aria-hidden />;
});
