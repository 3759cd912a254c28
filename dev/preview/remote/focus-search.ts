export type Direction = 'up' | 'down' | 'left' | 'right';

/** A rectangle, rotated so that the search runs from `start` to `end`. */
interface Extent {
  start: number;
  end: number;
  crossStart: number;
  crossEnd: number;
}

/** As in android.view.FocusFinder. */
const MAJOR_AXIS_WEIGHT = 13;

function getExtent(element: Element, direction: Direction): Extent {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  switch (direction) {
    case 'down':
      return { start: top, end: bottom, crossStart: left, crossEnd: right };
    case 'up':
      return { start: -bottom, end: -top, crossStart: left, crossEnd: right };
    case 'right':
      return { start: left, end: right, crossStart: top, crossEnd: bottom };
    case 'left':
      return { start: -right, end: -left, crossStart: top, crossEnd: bottom };
  }
}

/** Returns the element of `candidates` to which Android would move the focus from `source`. */
export function findNextFocus(
  source: Element,
  candidates: HTMLElement[],
  direction: Direction,
): HTMLElement | undefined {
  const from = getExtent(source, direction);
  const isHorizontal = direction === 'left' || direction === 'right';
  const ranked = candidates
    .map((element) => ({ element, ...getExtent(element, direction) }))
    .filter(({ start, end }) => start > from.start && end > from.end)
    .map(({ element, start, end, crossStart, crossEnd }) => {
      const distance = Math.max(0, start - from.end);
      const offset = (crossStart + crossEnd - from.crossStart - from.crossEnd) / 2;
      return {
        element,
        distance,
        farDistance: end - from.end,
        isInBeam: crossEnd > from.crossStart && crossStart < from.crossEnd,
        score: MAJOR_AXIS_WEIGHT * distance ** 2 + offset ** 2,
      };
    })
    .sort((a, b) => a.score - b.score);
  const nearest = ranked[0];
  const inBeam = ranked.find(({ isInBeam }) => isInBeam);
  const isBeamPreferred =
    inBeam &&
    nearest &&
    (isHorizontal || nearest.distance === 0 || inBeam.distance < nearest.farDistance);
  return (isBeamPreferred ? inBeam : nearest)?.element;
}
