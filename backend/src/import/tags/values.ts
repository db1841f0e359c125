const YES = /^(yes|true|1)$/i;
const NO = /^(no|false|0|none)$/i;

export const isYes = (value: string | undefined): boolean => value !== undefined && YES.test(value);

export const isNo = (value: string | undefined): boolean => value !== undefined && NO.test(value);

/** For keys such as `bridge`, where any value but "no" names a kind of the thing. */
export const isPresent = (value: string | undefined): boolean =>
  value !== undefined && !NO.test(value);

/** The members of a semicolon list. */
export const listOf = (value: string | undefined): string[] =>
  value === undefined
    ? []
    : value
        .split(';')
        .map((item) => item.trim())
        .filter(Boolean);

export const listHas = (value: string | undefined, item: string): boolean =>
  value !== undefined && value.includes(item) && listOf(value).includes(item);
