const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Unmarked, an Arabic or Hebrew name that starts "A owes B" would display it as "B owes A". */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK : name;
}
