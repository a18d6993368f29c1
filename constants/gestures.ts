/** A drag must leave this horizontal range, in points, to page a carousel, so a vertical one scrolls the screen. */
export const CAROUSEL_PAN_RANGE: [number, number] = [-10, 10];
