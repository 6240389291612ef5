import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetEmptyState, WidgetWish } from '../createWidgetContent';
import { SLOT_COUNTS } from '../selectWidgetWishes';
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
/** Below this width, the remaining amount would leave no room for the title. */
const MIN_WIDTH_FOR_AMOUNT = 290;
const BAR = { height: 6, borderRadius: 3 };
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

interface RowProps {
  theme: AndroidTheme;
  width: number;
  height: number;
  coverSize: number;
}

function WishRow({ wish, theme, width, height, coverSize }: RowProps & WishProps): ReactElement {
  const isAmountShown = width >= MIN_WIDTH_FOR_AMOUNT || !wish.hasTarget;
  const titleStyle = { fontSize: 13, fontWeight: '600', color: theme.colors.text } as const;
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
      <FlexWidget
        style={{ flex: 1, width: 0, marginLeft: 10, flexGap: wish.hasTarget ? coverSize / 12 : 0 }}
      >
        <FlexWidget style={ROW}>
          <FlexWidget style={{ flex: 1, width: 0 }}>
            <Label text={wish.title} {...titleStyle} />
          </FlexWidget>
          {isAmountShown && <Label text={wish.remainingText} {...captionStyle} marginLeft={8} />}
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

function AddRow({
  url,
  message,
  theme,
  height,
  coverSize,
}: RowProps & WidgetEmptyState): ReactElement {
  const { colors } = theme;
  const tile = { width: coverSize, height: coverSize, borderRadius: coverSize / 4 };
  return (
    <FlexWidget
      {...createLinkProps({ url, accessibilityLabel: message })}
      style={{ ...ROW, height, paddingHorizontal: HORIZONTAL_PADDING }}
    >
      <FlexWidget style={{ ...CENTERED, ...tile, backgroundColor: colors.accentTint }}>
        <Label text="+" fontSize={coverSize * 0.55} color={colors.accent} />
      </FlexWidget>
      <Label text={message} fontSize={13} color={colors.textSecondary} marginLeft={10} />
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
  const { wishes, hasFreeSlot, emptyState, theme, width, height } = props;
  if (wishes.length === 0) return <EmptyBoard {...props} />;

  const rowHeight = (height - 2 * VERTICAL_PADDING) / SLOT_COUNTS.BoardWidget;
  const coverSize = Math.min(MAX_COVER_SIZE, rowHeight * 0.8);
  const rowProps = { theme, width, height: rowHeight, coverSize };
  return (
    <FlexWidget style={{ ...FULL_SIZE, justifyContent: 'center' }}>
      {wishes.map((wish) => (
        <WishRow key={wish.url} wish={wish} {...rowProps} />
      ))}
      {hasFreeSlot && <AddRow {...emptyState} {...rowProps} />}
    </FlexWidget>
  );
}
