import { createEditorState, type EditorState } from './editorState';
import { layoutSideLabels } from './sideLabels';
import { createTemplateDrawing } from './templates';

const RECTANGLE = createTemplateDrawing('rectangle', 'm');

function layoutLabels(
  pixelsPerMm: number,
  overrides: Partial<EditorState> = {},
  drawing = RECTANGLE,
) {
  const state = {
    ...createEditorState(drawing, 'm'),
    canvasSize: { widthPx: 400, heightPx: 400 },
    viewport: { pixelsPerMm, origin: { xPx: 100, yPx: 100 } },
    ...overrides,
  };
  return layoutSideLabels(state, (_, lengthMm) => `${lengthMm} mm`);
}

function getSideIndexes(labels: { sideIndex: number }[]): number[] {
  return labels.map(({ sideIndex }) => sideIndex);
}

it('centres a label on its side', () => {
  expect(layoutLabels(0.05)[0]).toMatchObject({ text: '5000 mm', center: { xPx: 225, yPx: 100 } });
});

it('moves a label outside when it would cover the vertices of its side', () => {
  const topLabel = layoutLabels(0.01).find(({ sideIndex }) => sideIndex === 0);
  expect(topLabel.center).toEqual({ xPx: 125, yPx: 78 });
});

it('hides the labels of sides that are too short on screen', () => {
  expect(layoutLabels(0.002)).toEqual([]);
});

it('labels a short side while its length is edited', () => {
  const lengthEntry = { sideIndex: 2, typedInput: null, isRejected: false };
  expect(getSideIndexes(layoutLabels(0.002, { lengthEntry }))).toEqual([2]);
});

it('omits labels that are off the canvas', () => {
  expect(getSideIndexes(layoutLabels(0.1))).toEqual([0, 3]);
});

it('does not label the closing edge of an open outline', () => {
  expect(getSideIndexes(layoutLabels(0.05, {}, { ...RECTANGLE, isClosed: false }))).toEqual([
    0, 1, 2,
  ]);
});
