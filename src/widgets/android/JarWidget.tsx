import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget, OverlapWidget } from 'react-native-android-widget';

import { SCENES } from '@/theme/scenes';

import { type AndroidWidgetProps, createLinkProps, FULL_SIZE } from './androidProps';
import { JarImage } from './JarImage';
import { Label } from './Label';

const SCENE_ASPECT_RATIO = 390 / 220;
const BOTTOM_ROW = { ...FULL_SIZE, flexDirection: 'row', alignItems: 'flex-end' } as const;

/** height is the most that the picture can get. The scene covers it from the bottom right. */
function Picture({ wishes: [wish], theme, width, height }: AndroidWidgetProps): ReactElement {
  const { background, text } = theme.colors;
  const sceneWidth = Math.max(width, height * SCENE_ASPECT_RATIO);
  const sceneHeight = sceneWidth / SCENE_ASPECT_RATIO;
  const sceneFade = { from: `${background}00`, to: background, orientation: 'TOP_BOTTOM' } as const;
  // The empty state's message can take a second line from the picture.
  const jarHeight = Math.min(height * (wish ? 0.85 : 0.68), width * 0.62);
  const fontSize = jarHeight * (wish?.hasTarget ? 0.2 : 0.12);
  return (
    <OverlapWidget style={FULL_SIZE}>
      <FlexWidget style={{ ...BOTTOM_ROW, justifyContent: 'flex-end' }}>
        <ImageWidget
          image={SCENES[theme.name][theme.scheme]}
          imageWidth={sceneWidth}
          imageHeight={sceneHeight}
          style={{ width: sceneWidth, height: sceneHeight }}
        />
      </FlexWidget>
      <FlexWidget style={BOTTOM_ROW}>
        <FlexWidget style={{ width, height: height * 0.42, backgroundGradient: sceneFade }} />
      </FlexWidget>
      <FlexWidget style={{ ...BOTTOM_ROW, paddingLeft: 4, paddingRight: width * 0.07 }}>
        <JarImage percent={wish?.percent ?? 0} height={jarHeight} theme={theme} />
        {wish && (
          <FlexWidget style={{ flex: 1, width: 0, alignItems: 'flex-end' }}>
            <Label text={wish.percentText} fontSize={fontSize} fontWeight="700" color={text} />
          </FlexWidget>
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}

export function JarWidget(props: AndroidWidgetProps): ReactElement {
  const { wishes, emptyState, theme, width, height } = props;
  const wish = wishes[0];
  const fontSize = Math.min(width, height) < 140 ? 11 : 14;
  const padding = fontSize;
  const captionStyle = { fontSize: fontSize - 1, color: theme.colors.textSecondary };
  // Android shrinks text to fit only within a fixed width and height.
  const shrinkingLine = {
    adjustsFontSizeToFit: true,
    width: 'match_parent',
    height: fontSize * 1.35,
  } as const;
  const minTextHeight = fontSize * 2.5 + padding;
  return (
    <FlexWidget {...createLinkProps(wish ?? emptyState)} style={FULL_SIZE}>
      <FlexWidget style={{ flex: 1, width, height: 0 }}>
        <Picture {...props} height={height - minTextHeight} />
      </FlexWidget>
      <FlexWidget style={{ width, padding, paddingTop: 2 }}>
        <Label
          text={(wish ?? emptyState).title}
          {...(!wish && shrinkingLine)}
          fontSize={fontSize}
          fontWeight="600"
          color={theme.colors.text}
        />
        {wish ? (
          <Label text={wish.remainingText} {...captionStyle} {...shrinkingLine} />
        ) : (
          <Label text={emptyState.message} {...captionStyle} maxLines={2} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
