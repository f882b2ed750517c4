import type { BookingKind } from '../../bookings/Booking';
import { findFieldRole } from '../values/fieldRoles';
import { listInlineFields, type LabelledField } from '../values/LabelledFields';
import type { Cell } from './layOutPage';

/** Up to four words, which allows for a label in two languages. */
const LABEL_PATTERN = /^[^\d\s:]+(?:\s(?:\/\s)?[^\d\s:]+){0,3}\s?:?$/;
/** In the heights of the two cells together. */
const MAX_VALUE_DISTANCE = 1.3;

/** Pairs each label of a ticket with the value beside it or under it. */
export function listPageFields(rows: Cell[][], kind: BookingKind): LabelledField[] {
  const labels = new Set(
    rows.flat().filter(({ text }) => LABEL_PATTERN.test(text) && findFieldRole(text, kind)),
  );
  const values = new Set<Cell>();
  return rows.flatMap((row, rowIndex) => {
    const isHeadingRow =
      row.filter(cell => labels.has(cell)).length > row.length / 2 &&
      !row.some(({ text }) => /\d/.test(text));
    return row.flatMap((cell, cellIndex): LabelledField[] => {
      if (!labels.has(cell) || values.has(cell)) {
        return listInlineFields(cell.text);
      }
      const beside = row[cellIndex + 1];
      const below = rows
        .slice(rowIndex + 1, rowIndex + 3)
        .flat()
        .find(other => isBelow(other, cell));
      const prefersBeside = cell.text.endsWith(':') || !isHeadingRow;
      // In a column of labels, a value such as "Concert Hall" looks like one too.
      const isLabelColumn = below && labels.has(below) && row.length === 2;
      const value = isLabelColumn
        ? beside
        : (prefersBeside ? [beside, below] : [below]).find(other => other && !labels.has(other));
      if (!value) {
        return [];
      }
      values.add(value);
      return [{ label: cell.text.replace(/\s?:$/, ''), value: value.text }];
    });
  });
}

function isBelow(cell: Cell, label: Cell): boolean {
  return (
    cell.left < label.right &&
    cell.right > label.left &&
    cell.middleY - label.middleY < MAX_VALUE_DISTANCE * (cell.height + label.height)
  );
}
