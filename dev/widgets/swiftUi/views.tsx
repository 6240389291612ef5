import clamp from 'lodash/clamp';
import once from 'lodash/once';
import ImageIcon from 'lucide-react-native/icons/image';

import { type Box, type Environment, type Size, styleBox, type View } from './layoutModel';
import { createLinearStack, createOverlayStack, type StackProps } from './stacks';

const LINE_HEIGHT_RATIO = 1.2;

/** Inter stands in for San Francisco, which is narrower. */
const LETTER_SPACING_EM = -0.02;

const getMeasuringContext = once(() => document.createElement('canvas').getContext('2d')!);

function measureText(text: string, { fontWeight, fontSize }: Environment): number {
  const context = getMeasuringContext();
  context.font = `${fontWeight} ${fontSize}px Inter`;
  context.letterSpacing = `${LETTER_SPACING_EM * fontSize}px`;
  context.textRendering = 'geometricPrecision';
  return Math.ceil(context.measureText(text).width) + 1;
}

function layOutText(text: string, proposal: Size, environment: Environment): Box {
  const { color, fontWeight, lineLimit, minimumScaleFactor } = environment;
  const fullWidth = measureText(text, environment);
  const lineCount = Math.min(lineLimit, Math.ceil(fullWidth / Math.max(1, proposal.width)));
  const scale = clamp((proposal.width * lineCount) / fullWidth, minimumScaleFactor, 1);
  const fontSize = environment.fontSize * scale;
  const width = Math.min(fullWidth, proposal.width);
  return styleBox(
    { width, height: lineCount * fontSize * LINE_HEIGHT_RATIO, renderContent: () => text },
    {
      color,
      font: `${fontWeight} ${fontSize}px/${LINE_HEIGHT_RATIO} Inter`,
      letterSpacing: `${LETTER_SPACING_EM}em`,
      textRendering: 'geometricPrecision',
      textAlign: environment.isTextCentered ? 'center' : 'left',
      ...(lineCount === 1 && { whiteSpace: 'nowrap', overflowX: 'clip', textOverflow: 'ellipsis' }),
    },
  );
}

/** The @expo/ui views that the layouts use. */
export const VIEWS = {
  HStack: (props: StackProps): View => createLinearStack('width', props),
  VStack: (props: StackProps): View => createLinearStack('height', props),
  ZStack: createOverlayStack,
  Spacer: ({ minLength = 8 }): View => ({
    priority: -Infinity,
    spacerMinLength: minLength,
    layOut: (proposal) => ({ ...proposal, renderContent: () => null }),
  }),
  Rectangle: (): View => ({
    layOut: (proposal, { color }) =>
      styleBox({ ...proposal, renderContent: () => null }, { background: color }),
  }),
  Text: ({ children }: { children: string[] }): View => ({
    layOut: (proposal, environment) => layOutText(children.join(''), proposal, environment),
  }),
  Link: (props: StackProps & { destination: string }): View => ({
    layOut(proposal, environment) {
      const box = createOverlayStack(props).layOut(proposal, environment);
      return {
        ...box,
        renderContent: () => (
          <a href={props.destination} aria-label={props.destination}>
            {box.renderContent()}
          </a>
        ),
      };
    },
  }),
  ProgressView: ({ value }: { value: number }): View => ({
    layOut({ width }, { tint }) {
      const fill = styleBox(
        { width: width * value, height: 4, renderContent: () => null },
        { background: tint, borderRadius: 2 },
      );
      return styleBox({ ...fill, width }, { background: '#78788033', borderRadius: 2 });
    },
  }),
  /** The only system symbol in the layouts is `photo`. */
  Image: (props: { uiImage?: string; size: number; color: string }): View => ({
    layOut(proposal) {
      const { uiImage, size, color } = props;
      return uiImage
        ? { ...proposal, renderContent: () => <img src={uiImage} alt="" style={proposal} /> }
        : {
            width: size,
            height: size,
            renderContent: () => <ImageIcon size={size} color={color} />,
          };
    },
  }),
};
