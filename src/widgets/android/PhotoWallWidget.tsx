import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget } from 'react-native-android-widget';

import type { WidgetWish } from '../createWidgetContent';
import {
  type AndroidTheme,
  type AndroidWidgetProps,
  CENTERED,
  createLinkProps,
  FULL_SIZE,
} from './androidProps';
import { Cover } from './Cover';
import { Label } from './Label';
import { PhotoIcon } from './PhotoIcon';

const PADDING = 8;
const GAP = 6;
const TILE_RADIUS = 16;

interface PhotoTileProps {
  wish: WidgetWish;
  theme: AndroidTheme;
  width: number;
  height: number;
}

function PhotoTile({ wish, theme, width, height }: PhotoTileProps): ReactElement {
  return (
    <OverlapWidget {...createLinkProps(wish)} style={{ width, height, borderRadius: TILE_RADIUS }}>
      <Cover wish={wish} theme={theme} width={width} height={height} borderRadius={TILE_RADIUS} />
      {wish.hasTarget && (
        <FlexWidget
          style={{ ...FULL_SIZE, justifyContent: 'flex-end', padding: 5, paddingRight: 0 }}
        >
          <Label
            text={wish.percentText}
            fontSize={Math.min(11, width / 5)}
            fontWeight="600"
            color={theme.colors.text}
            backgroundColor={theme.colors.surface}
            borderRadius={10}
            paddingHorizontal={6}
            paddingVertical={1}
          />
        </FlexWidget>
      )}
    </OverlapWidget>
  );
}

function EmptyPhotoWall({ emptyState, theme, height }: AndroidWidgetProps): ReactElement {
  const { colors } = theme;
  const size = Math.min(52, height * 0.3);
  const circle = { width: size, height: size, borderRadius: size / 2, marginBottom: 8 };
  return (
    <FlexWidget
      {...createLinkProps(emptyState)}
      style={{ ...FULL_SIZE, ...CENTERED, padding: PADDING }}
    >
      <FlexWidget style={{ ...CENTERED, ...circle, backgroundColor: colors.accentTint }}>
        <PhotoIcon size={size / 2} color={colors.accent} />
      </FlexWidget>
      <Label text={emptyState.title} fontSize={14} fontWeight="600" color={colors.text} />
      <Label
        text={emptyState.message}
        maxLines={3}
        fontSize={12}
        textAlign="center"
        color={colors.textSecondary}
      />
    </FlexWidget>
  );
}

function calculateTileLength(widgetLength: number, tileCount: number): number {
  return (widgetLength - 2 * PADDING - (tileCount - 1) * GAP) / tileCount;
}

export function PhotoWallWidget(props: AndroidWidgetProps): ReactElement {
  const { wishes, theme, width, height } = props;
  if (wishes.length === 0) return <EmptyPhotoWall {...props} />;

  const topCount = Math.floor(wishes.length / 2);
  const rows = [wishes.slice(0, topCount), wishes.slice(topCount)].filter((row) => row.length > 0);
  return (
    <FlexWidget style={{ ...FULL_SIZE, padding: PADDING, flexGap: GAP }}>
      {rows.map((row, rowIndex) => (
        <FlexWidget key={rowIndex} style={{ flexDirection: 'row', flexGap: GAP }}>
          {row.map((wish) => (
            <PhotoTile
              key={wish.url}
              wish={wish}
              theme={theme}
              width={calculateTileLength(width, row.length)}
              height={calculateTileLength(height, rows.length)}
            />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
