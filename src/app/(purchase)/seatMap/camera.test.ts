import { createCamera, createFitCamera, MAX_SCALE, toHallPoint } from "./camera";

const hall = { width: 1000, height: 500 };
const viewport = { width: 400, height: 400 };
const viewportPoint = { x: 100, y: 300 };

it("fits and centres the hall", () => {
  expect(createFitCamera(hall, viewport)).toEqual({ scale: 0.4, x: 0, y: 100 });
});

it("keeps the point under the fingers while zooming", () => {
  const hallPoint = { x: 600, y: 250 };
  const camera = createCamera(hall, viewport, { hallPoint, viewportPoint, scale: 2 });

  expect(toHallPoint(camera, viewportPoint)).toEqual(hallPoint);
});

it("stops at the hall's edge and at the maximum scale", () => {
  const camera = createCamera(hall, viewport, {
    hallPoint: { x: 0, y: 0 },
    viewportPoint,
    scale: 50,
  });

  expect(camera).toEqual({ scale: MAX_SCALE, x: 0, y: 0 });
});
