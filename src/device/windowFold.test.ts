import { WindowFoldEmitter } from "../../modules/window-fold";
import { createDeviceWindowFold } from "./windowFold";

jest.mock("../../modules/window-fold", () => ({ WindowFoldEmitter: { addListener: jest.fn() } }));

const emitFolds = (folds) => WindowFoldEmitter.addListener.mock.lastCall[1]({ folds });

test.each([
  [
    [{ x: 420, y: 0, width: 0, height: 700 }],
    { orientation: "vertical", offset: 420, thickness: 0 },
  ],
  [
    [{ x: 0, y: 400, width: 700, height: 20 }],
    { orientation: "horizontal", offset: 400, thickness: 20 },
  ],
  [[], null],
])("native folds %j give %j", (folds, expectedFold) => {
  const listener = jest.fn();
  createDeviceWindowFold().subscribe(listener);

  emitFolds(folds);

  expect(listener).toHaveBeenLastCalledWith(expectedFold);
});

test("a later subscriber receives the current fold at once", () => {
  const windowFold = createDeviceWindowFold();
  windowFold.subscribe(jest.fn());
  emitFolds([{ x: 420, y: 0, width: 0, height: 700 }]);
  const listener = jest.fn();

  windowFold.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ offset: 420 }));
});
