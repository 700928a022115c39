/** In a box of 100 by 100. The capsule is a round stroke 9 wide, and the drop is filled. */
export const BRAND_MARK = {
  capsule: 'M77 21A39.5 39.5 0 1 0 89.4 53H75',
  drop: 'M48 27C56 37 63.5 45 63.5 54.5A15.5 15.5 0 0 1 32.5 54.5C32.5 45 40 37 48 27Z',
};
