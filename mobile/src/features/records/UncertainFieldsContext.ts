import { createContext, useContext } from 'react';
import type { ColorName } from '../../theme/palettes';

/** The names of the fields whose values were read with doubt. */
export const UncertainFieldsContext = createContext<string[]>([]);

/** Returns a function that gives the color of a value that shows `fields`. */
export function useValueColor(): (...fields: string[]) => ColorName | undefined {
  const uncertainFields = useContext(UncertainFieldsContext);
  return (...fields) =>
    fields.some(field => uncertainFields.includes(field)) ? 'warningText' : undefined;
}
