import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { solid: 'onAccent', outline: 'text', danger: 'error', pill: 'text' };

/** `variant` is "outline", "solid", "danger" or "pill". */
export function Button({ title, icon, variant = 'outline', style, ...props }) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable label={title} style={[styles.base, styles[variant], style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={variant === 'pill' ? 'compact' : 'label'}
        color={color}
        isBold={variant === 'solid'}
        isCentered
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  base: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  outline: { borderColor: colors.secondary },
  solid: { borderColor: colors.accent, backgroundColor: colors.accent },
  danger: { borderColor: colors.error },
  pill: {
    borderColor: colors.secondary,
    borderRadius: RADIUS.pill,
    paddingHorizontal: isNarrow ? SPACING.md : SPACING.lg,
  },
}));
