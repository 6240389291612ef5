import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ContentColorName } from '@/theme/colors';

import { Text, type TextProps } from './Text';

interface EmphasizedTextProps extends TextProps {
  /** A whole sentence with `<b>` tags, so that each language chooses the emphasized words. */
  children: string;
  emphasisColor?: ContentColorName;
}

export function EmphasizedText({
  children,
  emphasisColor,
  ...props
}: EmphasizedTextProps): ReactElement {
  return (
    <Text {...props}>
      {children.split(/<\/?b>/).map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} variant={props.variant} color={emphasisColor} style={styles.emphasis}>
            {segment}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ emphasis: { fontWeight: '700' } });
