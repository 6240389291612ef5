import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget, OverlapWidget } from 'react-native-android-widget';

import { SCENES } from '@/theme/scenes';

import { type AndroidWidgetProps, createLinkProps, FULL_SIZE } from './androidProps';
import { JarImage } from './JarImage';
import { Label } from './Label';

const SCENE_ASPECT_RATIO = 390 / 220;
const LINE_HEIGHT = 18;
const PADDING = 14;

export function JarWidget(props: AndroidWidgetProps): ReactElement {
  const { wishes, emptyState, theme, width, height } = props;
  const { colors } = theme;
  const wish = wishes[0];
  const captionLineCount = wish ? 1 : 2;
  const pictureHeight = height - LINE_HEIGHT * (1 + captionLineCount) - PADDING;
  const sceneWidth = Math.max(width, pictureHeight * SCENE_ASPECT_RATIO);
  const sceneHeight = sceneWidth / SCENE_ASPECT_RATIO;
  const jarHeight = Math.min(pictureHeight * 0.88, width * 0.58);
  const percentFontSize = Math.round(jarHeight * (wish?.hasTarget ? 0.22 : 0.14));
  const bottomRow = { ...FULL_SIZE, flexDirection: 'row', alignItems: 'flex-end' } as const;

  return (
    <FlexWidget {...createLinkProps(wish ?? emptyState)} style={FULL_SIZE}>
      <OverlapWidget style={{ width, height: pictureHeight }}>
        <FlexWidget style={{ ...bottomRow, justifyContent: 'flex-end' }}>
          <ImageWidget
            image={SCENES[theme.name][theme.scheme]}
            imageWidth={sceneWidth}
            imageHeight={sceneHeight}
            style={{ width: sceneWidth, height: sceneHeight }}
          />
        </FlexWidget>
        <FlexWidget style={{ ...bottomRow, paddingLeft: 5, paddingRight: width * 0.07 }}>
          <JarImage percent={wish?.percent ?? 0} height={jarHeight} theme={theme} />
          {wish && (
            <FlexWidget style={{ flex: 1, width: 0, alignItems: 'flex-end' }}>
              <Label
                text={wish.percentText}
                fontSize={percentFontSize}
                fontWeight="700"
                color={colors.text}
              />
            </FlexWidget>
          )}
        </FlexWidget>
      </OverlapWidget>
      <FlexWidget style={{ width, paddingHorizontal: PADDING, paddingTop: 2 }}>
        <Label
          text={(wish ?? emptyState).title}
          fontSize={14}
          fontWeight="600"
          color={colors.text}
        />
        <Label
          text={wish ? wish.remainingText : emptyState.message}
          maxLines={captionLineCount}
          width="match_parent"
          height={LINE_HEIGHT * captionLineCount}
          adjustsFontSizeToFit
          fontSize={13}
          color={colors.textSecondary}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
