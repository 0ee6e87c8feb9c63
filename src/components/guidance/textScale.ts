/** Labels around the map grow only this much, which leaves large text its room in the step itself. */
export const CHROME_TEXT_SCALE = 1.3;
