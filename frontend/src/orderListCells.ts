/**
 * A virtual list positions recycled cells without moving them in the document, whose order the Tab
 * key follows. This puts them in order just before the browser moves the focus.
 */
export function orderListCells({ key }: KeyboardEvent): void {
  const cells =
    key === 'Tab' ? [...document.querySelectorAll<HTMLElement>('[data-cell-index]')] : [];
  cells.sort((left, right) => Number(left.dataset.cellIndex) - Number(right.dataset.cellIndex));
  for (const list of new Set(cells.map(cell => cell.parentElement))) {
    const listCells = cells.filter(cell => cell.parentElement === list);
    // Moving the focused cell would take its focus.
    const fixedIndex = Math.max(
      0,
      listCells.findIndex(cell => cell.contains(document.activeElement)),
    );
    listCells[fixedIndex]?.before(...listCells.slice(0, fixedIndex));
    listCells[fixedIndex]?.after(...listCells.slice(fixedIndex + 1));
  }
}
