export const PHONE = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const SMALL_LANDSCAPE = { width: 568, height: 320 };
