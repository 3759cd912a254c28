/** The shield with three merlons, on a 100 × 100 grid. Fill it and add a round-joined stroke. */
export const MARK_PATH = 'M14 14h14v13h15V14h14v13h15V14h14v36c0 22-15 35-36 42C29 85 14 72 14 50z';

export const MARK_STROKE_WIDTH = 6;
