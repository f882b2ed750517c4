import { matchMeanings, splitAfter, type Token } from './Token';

const MAX_HEADING_TOKEN_COUNT = 10;
const isSchedule = matchMeanings('date time');
const isItineraryWord = matchMeanings(
  'flight train bus ferry itinerary journey heading timeLabel dateLabel depart arrive booking checkIn checkOut stay',
);
const isLabelFiller = matchMeanings(
  ': . , - ( tab newline of de at on for word copula article possessive',
);
const isOld = matchMeanings('superseded cancelled');
const isFrom = matchMeanings('from de');
const isTo = matchMeanings('to a al for arrow prose');

/** Removes the earlier schedule from the notice of a change, so that only the new one is read. */
export function removeSuperseded(tokens: Token[]): Token[] {
  if (!tokens.some(({ tag }) => tag === 'changed' || tag === 'revised')) {
    return tokens;
  }
  return removeOldBlocks(splitAfter(removeOldColumns(tokens), 'newline')).flatMap(removeOldValues);
}

/** Under "Previous | New", each row ends with its old value and its new one. */
function removeOldColumns(tokens: Token[]): Token[] {
  let oldColumnFromEnd = 0;
  return splitAfter(tokens, 'newline').flatMap(line => {
    const cells = splitAfter(line, 'tab');
    const oldColumn = cells.findIndex(cell => cell.some(isOld));
    const newColumn = cells.findIndex(cell => cell.some(({ tag }) => tag === 'revised'));
    if (Math.min(oldColumn, newColumn) >= 0 && oldColumn !== newColumn && !line.some(isSchedule)) {
      oldColumnFromEnd = cells.length - oldColumn;
    } else if (cells.length < 2) {
      oldColumnFromEnd = 0;
    }
    const oldCell = new Set(cells[cells.length - oldColumnFromEnd]);
    return line.filter(token => !oldCell.has(token) || token.symbol === 'newline');
  });
}

/** `superseded` for a line such as "Previous itinerary", `revised` for "Your new flight". */
function readHeading(line: Token[]): string | undefined {
  const head = line.slice(
    0,
    line.findIndex(token => token.symbol === ':' || isSchedule(token)) >>> 0,
  );
  const index = head.findIndex(token => isOld(token) || token.tag === 'revised');
  const words = head.filter(token => /[\p{L}\d]/u.test(token.text));
  const isHeading =
    head.length <= MAX_HEADING_TOKEN_COUNT &&
    !head[index]?.place &&
    (words.length === 1 ||
      (head[index]?.text !== 'was' &&
        !head.slice(0, index).some(({ symbol }) => symbol === 'copula') &&
        (isItineraryWord(head[index + 1]) || isItineraryWord(head[index - 1]))));
  return index >= 0 && isHeading ? (isOld(head[index]) ? 'superseded' : 'revised') : undefined;
}

/**
 * An old block ends at the next new one. After the last new block, it ends when it has had as many
 * dates and times as that block, and a heading with its own values is a block of one line.
 */
function removeOldBlocks(lines: Token[][]): Token[][] {
  const headings = lines.map(readHeading);
  const lastRevisedIndex = headings.lastIndexOf('revised');
  let [newValueCount, oldValueCount] = [0, 0];
  return lines.filter((line, index) => {
    const valueCount = line.filter(isSchedule).length;
    if (headings[index] === 'revised') {
      [newValueCount, oldValueCount] = [0, 0];
    } else if (headings[index] === 'superseded' && lastRevisedIndex >= 0) {
      oldValueCount = index < lastRevisedIndex ? Infinity : valueCount || newValueCount;
    }
    const isKept = oldValueCount <= 0;
    oldValueCount -= valueCount;
    newValueCount += isKept ? valueCount : 0;
    return isKept;
  });
}

/** Removes the dates and times of "(was 9 May)", "instead of 10:00" and "moved from 10:00 to". */
function removeOldValues(line: Token[]): Token[] {
  const removed = new Set<Token>();
  let isChanged = false;
  line.forEach((token, index) => {
    isChanged ||= token.tag === 'changed';
    if (token.tag !== 'superseded' && !(isChanged && isFrom(token))) {
      return;
    }
    const following = line.slice(index + 1, index + MAX_HEADING_TOKEN_COUNT);
    const valueIndex = following.findIndex(isSchedule);
    const endIndex = following.findIndex(
      (next, offset) =>
        next.tag === 'revised' ||
        !(
          isSchedule(next) ||
          (offset < valueIndex
            ? isLabelFiller(next) || isItineraryWord(next) || next.symbol === 'as'
            : /^(?:,|-|at|on)$/.test(next.symbol))
        ),
    );
    const isReplaced =
      valueIndex < 2 &&
      isTo(following[endIndex]) &&
      following.slice(endIndex, endIndex + 3).some(isSchedule);
    if (token.tag === 'superseded' ? token.text !== 'was' || valueIndex < 2 : isReplaced) {
      following
        .slice(0, endIndex >>> 0)
        .filter(isSchedule)
        .forEach(value => removed.add(value));
      removed.add(token);
    }
  });
  return line.filter(token => !removed.has(token));
}
