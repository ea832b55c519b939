import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as screenFrame from '@/components/shared/Screen';
import * as touchable from '@/components/ui/Touchable';
import { buildProject } from '@dev/testing/builders';
import {
  advanceTime,
  fillFields,
  pressButton,
  renderProject,
  selectOption,
} from '@dev/testing/renderApp';

/** On this canvas a blank drawing shows 50 pixels per metre. */
const CANVAS_LAYOUT = { x: 0, y: 0, width: 400, height: 620 };
// prettier-ignore
const OUTLINES_M = {
  lShape: [[0, 0], [6, 0], [6, 2], [4, 2], [4, 4], [0, 4]],
  crossed: [[0, 0], [4, 4], [4, 0], [0, 2]],
  cutCorner: [[0, 0], [4, 0], [5, 1], [5, 4], [0, 4]],
  irregular: [[0, 0], [5, 1], [4, 5], [1, 3]],
  line: [[0, 0], [4, 0]],
};

const toTouch = ([xM, yM]) => ({ x: 50 + 50 * xM, y: 188 + 50 * yM, numberOfPointers: 1 });
const getArea = () => screen.getByTestId('drawing-area');
const getDoneButton = () => screen.getByRole('button', { name: 'Done' });

async function pressCanvas(gestureTestId, pointM) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
    state,
    ...toTouch(pointM),
  }));
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
  await advanceTime();
}

async function drawOutline(pointsM) {
  const device = await renderProject(buildProject());
  await pressButton('Add room');
  await selectOption('Drawn');
  fireEvent(screen.getByTestId('drawing-canvas'), 'layout', {
    nativeEvent: { layout: CANVAS_LAYOUT },
  });
  for (const pointM of pointsM) await pressCanvas('canvas-tap', pointM);
  return device;
}

/** `fireGestureHandler` always ends a gesture, so this emits the native events one by one. */
async function startDrag(fromM, toM) {
  const { handlerTag } = getByGestureTestId('canvas-pan');
  async function emitEvent(eventName, pointM, states) {
    act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...toTouch(pointM), ...states }));
    await advanceTime();
  }
  const changeState = (pointM, oldState, state) =>
    emitEvent('onGestureHandlerStateChange', pointM, { oldState, state });

  await changeState(fromM, State.UNDETERMINED, State.BEGAN);
  await changeState(fromM, State.BEGAN, State.ACTIVE);
  await emitEvent('onGestureHandlerEvent', toM, { state: State.ACTIVE });
  return { release: () => changeState(toM, State.ACTIVE, State.END) };
}

async function dragVertex(fromM, toM) {
  const drag = await startDrag(fromM, toM);
  await drag.release();
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 5: an L of 6 by 4 m minus 2 by 2 m is 20.00 sq m', async () => {
  await drawOutline(OUTLINES_M.lShape);
  expect(getArea()).toHaveTextContent('20.00 sq m');
  expect(getDoneButton()).toBeEnabled();
});

test('acceptance 5: dragging a vertex across an edge disables "Done"', async () => {
  await drawOutline(OUTLINES_M.lShape);
  await dragVertex([4, 2], [2, 5]);
  expect(getDoneButton()).toBeDisabled();
});

test('says "Edges cross" for a crossed outline whose shoelace area is not zero', async () => {
  await drawOutline(OUTLINES_M.crossed);
  expect(screen.getByText('Edges cross')).toBeVisible();
});

test('asks for three corners before "Done" is enabled', async () => {
  await drawOutline(OUTLINES_M.line);
  expect(screen.getByText('Add at least 3 corners')).toBeVisible();
  expect(getDoneButton()).toBeDisabled();
});

test('"Done" closes an open outline, which can then be saved', async () => {
  await drawOutline(OUTLINES_M.lShape);
  await pressButton('Done');
  await pressButton('Save room');
  expect(await screen.findByTestId('total-headline')).toHaveTextContent('20.00 sq m');
});

test('updates the area and the perimeter during a drag', async () => {
  await drawOutline(OUTLINES_M.lShape);
  await startDrag([0, 4], [3, 4]);
  expect(getArea()).toHaveTextContent('14.00 sq m');
  expect(screen.getByText('Perimeter 18 m')).toBeVisible();
});

test('writes nothing to storage until a drag ends', async () => {
  const { storage } = await drawOutline(OUTLINES_M.lShape);
  storage.writtenKeys.length = 0;
  const drag = await startDrag([0, 4], [3, 4]);
  await advanceTime(5000);
  expect(storage.writtenKeys).toEqual([]);
  await drag.release();
  expect(storage.writtenKeys).toEqual([expect.stringMatching(/^draft:/)]);
});

test('re-renders neither the screen nor any control during a drag', async () => {
  const renders = [jest.spyOn(screenFrame, 'Screen'), jest.spyOn(touchable, 'Touchable')];
  const countRenders = () => renders.map((render) => render.mock.calls.length);
  await drawOutline(OUTLINES_M.lShape);
  const countsBeforeDrag = countRenders();
  await startDrag([0, 4], [3, 4]);
  expect(countsBeforeDrag).not.toContain(0);
  expect(countRenders()).toEqual(countsBeforeDrag);
});

test('plays a haptic when a dragged vertex snaps', async () => {
  const { hapticEffects } = await drawOutline(OUTLINES_M.lShape);
  hapticEffects.length = 0;
  await startDrag([0, 4], [3, 4]);
  expect(hapticEffects).toEqual(['selection']);
});

test('undoes a drag in one step', async () => {
  await drawOutline(OUTLINES_M.lShape);
  await dragVertex([0, 4], [3, 4]);
  await pressButton('Undo');
  expect(getArea()).toHaveTextContent('20.00 sq m');
});

test('redoes an undone drag', async () => {
  await drawOutline(OUTLINES_M.lShape);
  await dragVertex([0, 4], [3, 4]);
  await pressButton('Undo');
  await pressButton('Redo');
  expect(getArea()).toHaveTextContent('14.00 sq m');
});

test('moves a vertex off the grid when snapping is off', async () => {
  await drawOutline(OUTLINES_M.lShape);
  fireEvent.press(screen.getByRole('switch', { name: 'Snap 0.5 m' }));
  await dragVertex([0, 4], [0.6, 4]);
  expect(getArea()).toHaveTextContent('18.80 sq m');
});

test('deletes a vertex with a long press', async () => {
  await drawOutline(OUTLINES_M.lShape);
  await pressCanvas('canvas-hold', [4, 2]);
  expect(getArea()).toHaveTextContent('22.00 sq m');
});

describe('with buttons only', () => {
  test('moves a vertex', async () => {
    await drawOutline(OUTLINES_M.lShape);
    await pressButton('Select a corner');
    await pressButton('Move corner left');
    expect(getArea()).toHaveTextContent('21.00 sq m');
  });

  test('deletes a vertex', async () => {
    await drawOutline([]);
    await pressButton('Rectangle');
    await pressButton('Select a corner');
    await pressButton('Delete corner');
    expect(getArea()).toHaveTextContent('10.00 sq m');
  });

  test('inserts a vertex', async () => {
    await drawOutline([]);
    await pressButton('Rectangle');
    await pressButton('Add corner');
    expect(screen.getByLabelText('Drawing of the room with 5 corners')).toBeVisible();
  });

  test('zooms in to a finer grid', async () => {
    await drawOutline([]);
    await pressButton('Zoom in');
    expect(screen.getByRole('switch', { name: 'Snap 0.2 m' })).toBeChecked();
  });

  test('replaces the drawing from "Shapes"', async () => {
    await drawOutline(OUTLINES_M.lShape);
    await pressButton('Shapes');
    await pressButton('T-shape');
    expect(getArea()).toHaveTextContent('16.00 sq m');
  });
});

describe('typing the lengths of a sketch with slanted sides', () => {
  /** Leaves the last length in the field. */
  async function typeLengths(pointsM, lengthTexts) {
    await drawOutline([...pointsM, pointsM[0]]);
    await pressButton('Type side lengths');
    for (const [sideIndex, text] of lengthTexts.entries()) {
      if (sideIndex > 0) await pressButton('Next');
      await fillFields({ [`Side ${'ABCDE'[sideIndex]} length`]: text });
    }
  }

  test('gives the true area of a room with a cut corner', async () => {
    await typeLengths(OUTLINES_M.cutCorner, ['6', '4.243', '4', '9', '7']);
    await pressButton('Finish');
    expect(getArea()).toHaveTextContent('58.50 sq m');
  });

  test('names the side whose angle will change', async () => {
    await typeLengths(OUTLINES_M.cutCorner, ['6', '5', '3', '9']);
    expect(screen.getByText('Sides B, E change to fit')).toBeVisible();
  });

  test('withholds "Finish" when the lengths do not determine the shape', async () => {
    await typeLengths(OUTLINES_M.irregular, ['5', '3', '3', '3']);
    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
    expect(screen.getByText(/the area depends on the angles you drew/)).toBeVisible();
  });
});
