import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetWish } from '../createWidgetContent';
import { MAX_BOARD_ROW_COUNT } from '../selectWidgetWishes';
import {
  type AndroidTheme,
  type AndroidWidgetProps,
  CENTERED,
  createLinkProps,
  FULL_SIZE,
} from './androidProps';
import { Cover } from './Cover';
import { JarImage } from './JarImage';
import { Label } from './Label';

const HORIZONTAL_PADDING = 15;
const VERTICAL_PADDING = 8;
const MAX_COVER_SIZE = 52;
const BAR = { height: 7, borderRadius: 4 };
const ROW = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;

interface WishProps {
  wish: WidgetWish;
  theme: AndroidTheme;
}

function ProgressBar({ wish, theme: { colors } }: WishProps): ReactElement {
  const fillColor = wish.isComplete ? colors.success : colors.accent;
  return (
    <FlexWidget
      style={{ ...ROW, ...BAR, backgroundColor: colors.surfaceMuted, overflow: 'hidden' }}
    >
      <FlexWidget style={{ ...BAR, width: 0, flex: wish.percent, backgroundColor: fillColor }} />
      <FlexWidget style={{ width: 0, flex: 100 - wish.percent }} />
    </FlexWidget>
  );
}

function BoardRow({ wish, theme, height }: WishProps & { height: number }): ReactElement {
  const coverSize = Math.min(MAX_COVER_SIZE, height * 0.8);
  const titleStyle = { fontSize: 14, fontWeight: '600', color: theme.colors.text } as const;
  const captionStyle = { fontSize: 11, color: theme.colors.textSecondary };
  return (
    <FlexWidget
      {...createLinkProps(wish)}
      style={{ ...ROW, height, paddingHorizontal: HORIZONTAL_PADDING }}
    >
      <Cover
        wish={wish}
        theme={theme}
        width={coverSize}
        height={coverSize}
        borderRadius={coverSize / 4}
      />
      <FlexWidget style={{ flex: 1, width: 0, marginLeft: 10, flexGap: wish.hasTarget ? 4 : 0 }}>
        <FlexWidget style={ROW}>
          <FlexWidget style={{ flex: 1, width: 0 }}>
            <Label text={wish.title} {...titleStyle} />
          </FlexWidget>
          <Label text={wish.remainingText} {...captionStyle} marginLeft={8} />
          {wish.hasTarget && <Label text={wish.percentText} {...titleStyle} marginLeft={7} />}
        </FlexWidget>
        {wish.hasTarget ? (
          <ProgressBar wish={wish} theme={theme} />
        ) : (
          <Label text={wish.percentText} {...captionStyle} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

function EmptyBoard({ emptyState, theme, height }: AndroidWidgetProps): ReactElement {
  const { colors } = theme;
  return (
    <FlexWidget
      {...createLinkProps(emptyState)}
      style={{ ...ROW, ...FULL_SIZE, ...CENTERED, paddingHorizontal: HORIZONTAL_PADDING }}
    >
      <JarImage percent={0} height={Math.min(110, height * 0.65)} theme={theme} />
      <FlexWidget style={{ marginLeft: 12 }}>
        <Label
          text={emptyState.title}
          maxLines={2}
          fontSize={16}
          fontWeight="600"
          color={colors.text}
        />
        <Label text={emptyState.message} maxLines={3} fontSize={13} color={colors.textSecondary} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function BoardWidget(props: AndroidWidgetProps): ReactElement {
  const { wishes, theme, height } = props;
  if (wishes.length === 0) return <EmptyBoard {...props} />;

  const rowHeight = (height - 2 * VERTICAL_PADDING) / MAX_BOARD_ROW_COUNT;
  return (
    <FlexWidget style={{ ...FULL_SIZE, justifyContent: 'center' }}>
      {wishes.map((wish) => (
        <BoardRow key={wish.url} wish={wish} theme={theme} height={rowHeight} />
      ))}
    </FlexWidget>
  );
}
