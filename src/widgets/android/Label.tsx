import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

interface LabelProps extends TextWidgetStyle {
  text: string;
  maxLines?: number;
}

/** Text ignores the system font scale, because a widget can neither grow nor scroll. */
export function Label({ text, maxLines = 1, ...style }: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={style}
    />
  );
}
