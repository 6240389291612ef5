import clamp from 'lodash/clamp';
import type { CSSProperties, ReactNode } from 'react';

import { alignBox, type Box, type Environment, type Modifier, renderBox } from './layoutModel';

type Lengths<Name extends string> = Partial<Record<Name, number>>;

type FrameOptions = Lengths<'width' | 'height' | `${'min' | 'max'}${'Width' | 'Height'}`> & {
  alignment?: string;
};

type PaddingOptions = Lengths<'all' | 'horizontal' | 'vertical' | 'top' | 'bottom'>;

interface StrokeOptions {
  content: string;
  style: { lineWidth: number };
  shape: string;
  cornerRadius: number;
}

const FONT_WEIGHTS = { regular: 400, semibold: 600, bold: 700 };
const SHAPE_RADII: Record<string, string> = { circle: '50%', ellipse: '50%', capsule: '999px' };

function mapContent(createContent: (box: Box) => ReactNode): Modifier {
  return (view) => ({
    ...view,
    layOut(proposal, environment) {
      const box = view.layOut(proposal, environment);
      return { ...box, renderContent: () => createContent(box) };
    },
  });
}

function applyStyle(style: CSSProperties): Modifier {
  return mapContent((box) => renderBox(box, style));
}

function setEnvironment(values: Partial<Environment>): Modifier {
  return (view) => ({
    ...view,
    layOut: (proposal, environment) => view.layOut(proposal, { ...environment, ...values }),
  });
}

function ignoreModifier(): Modifier {
  return (view) => view;
}

/** A frame takes the proposed length within its limits; the child's length replaces a missing one. */
function applyFrame({ width, height, alignment, ...limits }: FrameOptions): Modifier {
  const { minWidth = width, maxWidth = width, minHeight = height, maxHeight = height } = limits;
  return (view) => ({
    layOut(proposal, environment) {
      const child = view.layOut(
        {
          width: clamp(proposal.width, minWidth ?? 0, maxWidth ?? Infinity),
          height: clamp(proposal.height, minHeight ?? 0, maxHeight ?? Infinity),
        },
        environment,
      );
      const size = {
        width: clamp(proposal.width, minWidth ?? child.width, maxWidth ?? child.width),
        height: clamp(proposal.height, minHeight ?? child.height, maxHeight ?? child.height),
      };
      return { ...size, renderContent: () => renderBox(child, alignBox(child, size, alignment)) };
    },
  });
}

function applyPadding(options: PaddingOptions): Modifier {
  const {
    all = 0,
    horizontal: left = all,
    vertical = all,
    top = vertical,
    bottom = vertical,
  } = options;
  return (view) => ({
    layOut({ width, height }, environment) {
      const child = view.layOut(
        { width: Math.max(0, width - 2 * left), height: Math.max(0, height - top - bottom) },
        environment,
      );
      const renderContent = (): ReactNode => renderBox(child, { left, top });
      return { width: child.width + 2 * left, height: child.height + top + bottom, renderContent };
    },
  });
}

function fillAspectRatio({ ratio }: { ratio: number }): Modifier {
  return (view) => ({
    layOut(proposal, environment) {
      const width = Math.max(proposal.width, proposal.height * ratio);
      return view.layOut({ width, height: width / ratio }, environment);
    },
  });
}

function applyStroke({ content: color, style, shape, cornerRadius }: StrokeOptions): Modifier {
  const borderRadius = SHAPE_RADII[shape] ?? cornerRadius;
  const boxShadow = `inset 0 0 0 ${style.lineWidth}px ${color}`;
  return mapContent((box) => (
    <>
      {box.renderContent()}
      {renderBox({ ...box, renderContent: () => null }, { borderRadius, boxShadow })}
    </>
  ));
}

/** The @expo/ui modifiers that the layouts use. */
export const MODIFIERS = {
  frame: applyFrame,
  padding: applyPadding,
  aspectRatio: fillAspectRatio,
  strokeBorder: applyStroke,
  layoutPriority:
    (priority: number): Modifier =>
    (view) => ({ ...view, priority }),

  background: (style: string | { colors: string[] }) =>
    applyStyle({
      background: typeof style === 'string' ? style : `linear-gradient(${style.colors.join()})`,
    }),
  opacity: (opacity: number) => applyStyle({ opacity }),
  clipped: () => applyStyle({ overflow: 'hidden' }),
  clipShape: (shape: string, cornerRadius?: number) =>
    applyStyle({ overflow: 'hidden', borderRadius: SHAPE_RADII[shape] ?? cornerRadius }),
  offset: ({ x, y }: Lengths<'x' | 'y'>) => applyStyle({ translate: `${x}px ${y}px` }),
  scaleEffect: ({ x, y }: Lengths<'x' | 'y'>) => applyStyle({ scale: `${x} ${y}` }),
  rotationEffect: (degrees: number) => applyStyle({ rotate: `${degrees}deg` }),

  font: ({ size, weight = 'regular' }: { size: number; weight?: keyof typeof FONT_WEIGHTS }) =>
    setEnvironment({ fontSize: size, fontWeight: FONT_WEIGHTS[weight] }),
  foregroundStyle: (color: string) => setEnvironment({ color }),
  tint: (tint: string) => setEnvironment({ tint }),
  lineLimit: (lineLimit: number) => setEnvironment({ lineLimit }),
  minimumScaleFactor: (minimumScaleFactor: number) => setEnvironment({ minimumScaleFactor }),
  multilineTextAlignment: (alignment: string) =>
    setEnvironment({ isTextCentered: alignment === 'center' }),

  // The anchor is behind the content, so that a Link inside the content takes its own taps.
  widgetURL: (url: string) =>
    mapContent((box) => (
      <>
        <a href={url} aria-label={url} />
        {box.renderContent()}
      </>
    )),
  accessibilityLabel: (label: string) =>
    mapContent((box) => <div title={label}>{box.renderContent()}</div>),

  accessibilityElement: ignoreModifier,
  containerBackground: ignoreModifier,
  progressViewStyle: ignoreModifier,
  resizable: ignoreModifier,
  widgetAccentedRenderingMode: ignoreModifier,
};
