const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the page's centre from the viewport's centre. */
export interface Zoom extends Point {
  scale: number;
}

function clampOffset(offset: number, maxOffset: number): number {
  'worklet';
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Returns the offsets at which an edge of the page meets the viewport's. At scale 1 the page fits. */
export function getMaxOffset(scale: number, page: Size, viewport: Size): Point {
  'worklet';
  const pixelSize = scale * Math.min(viewport.width / page.width, viewport.height / page.height);
  return {
    x: Math.max(page.width * pixelSize - viewport.width, 0) / 2,
    y: Math.max(page.height * pixelSize - viewport.height, 0) / 2,
  };
}

export function clampZoom({ scale, x, y }: Zoom, page: Size, viewport: Size): Zoom {
  'worklet';
  const maxOffset = getMaxOffset(scale, page, viewport);
  return { scale, x: clampOffset(x, maxOffset.x), y: clampOffset(y, maxOffset.y) };
}

/** Multiplies the scale by `factor`, within 1..5, about `focalPoint` in viewport coordinates. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: zoom.x * ratio + (focalPoint.x - viewport.width / 2) * (1 - ratio),
    y: zoom.y * ratio + (focalPoint.y - viewport.height / 2) * (1 - ratio),
  };
}
