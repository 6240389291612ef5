import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ContentColorName } from '@/theme/colors';
import { getRaisedStyle } from '@/theme/elevation';
import { RADII } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Required, because the button has no visible text. */
  label: string;
  onPress: () => void;
  color?: ContentColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  ...iconProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  button: {
    ...getRaisedStyle(theme),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
}));
