import type { CSSProperties, ReactElement, ReactNode } from 'react';

export interface Size {
  width: number;
  height: number;
}

/** The values that modifiers hand down to descendant views. */
export interface Environment {
  color: string;
  tint: string;
  fontSize: number;
  fontWeight: number;
  lineLimit: number;
  minimumScaleFactor: number;
  isTextCentered: boolean;
}

export interface Box extends Size {
  /** Deferred, because a stack lays out each child several times to measure it. */
  renderContent(): ReactNode;
}

/** As in SwiftUI, a parent proposes a size and the view chooses its own. */
export interface View {
  layOut(proposal: Size, environment: Environment): Box;
  priority?: number;
  /** Set for a Spacer, whose axis is that of its stack. */
  spacerMinLength?: number;
}

export type Modifier = (view: View) => View;

/** Returns the position of child in parent for a SwiftUI alignment such as `bottomLeading`. */
export function alignBox(child: Size, parent: Size, alignment = 'center'): CSSProperties {
  const getFraction = (startName: RegExp, endName: RegExp): number => {
    if (startName.test(alignment)) return 0;
    return endName.test(alignment) ? 1 : 0.5;
  };
  return {
    left: (parent.width - child.width) * getFraction(/leading/i, /trailing/i),
    top: (parent.height - child.height) * getFraction(/top/i, /bottom/i),
  };
}

export function renderBox(
  { width, height, renderContent }: Box,
  style: CSSProperties,
  key?: number,
): ReactElement {
  return (
    <div key={key} style={{ position: 'absolute', width, height, ...style }}>
      {renderContent()}
    </div>
  );
}

/** Returns a box of the same size, with style applied to its bounds. */
export function styleBox(box: Box, style: CSSProperties): Box {
  return { ...box, renderContent: () => renderBox(box, style) };
}
