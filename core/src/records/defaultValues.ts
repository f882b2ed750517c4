import { z } from 'zod';

type Fields = Record<string, unknown>;

/** Records share these values, so a default list is frozen. */
export function collectDefaults(shape: z.ZodRawShape): Fields {
  // V8 copies a parsed object 20 times faster than one that was built key by key.
  const defaults = JSON.parse(`{${Object.keys(shape).map(name => `"${name}":null`)}}`);
  for (const [name, schema] of Object.entries(shape)) {
    defaults[name] =
      schema instanceof z.ZodDefault ? Object.freeze(schema.def.defaultValue) : undefined;
  }
  return defaults;
}

/** Validates only the fields that differ from their default, which most do not. */
export function createDataParser<Data>(
  shape: z.ZodRawShape,
  defaults: Fields,
): (data: unknown) => Data | undefined {
  const schemas = new Map(Object.entries(shape as Record<string, z.ZodType>));
  const requiredNames = [...schemas.keys()].filter(name => defaults[name] === undefined);

  function parseField(result: Fields, name: string): boolean {
    const { success, data } = schemas.get(name)!.safeParse(result[name]);
    if (data === undefined) {
      delete result[name];
    } else {
      result[name] = data;
    }
    return success;
  }

  return data => {
    if (typeof data !== 'object' || data === null || Array.isArray(data)) {
      return undefined;
    }
    const result: Fields = { ...defaults, ...data };
    const isValid =
      requiredNames.every(name => parseField(result, name)) &&
      Object.keys(data).every(
        name =>
          !schemas.has(name) ||
          defaults[name] === undefined ||
          result[name] === defaults[name] ||
          parseField(result, name),
      );
    return isValid ? (result as Data) : undefined;
  };
}
