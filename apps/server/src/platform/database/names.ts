function remembering(convert: (name: string) => string) {
  const known = new Map<string, string>();
  return (name: string) => {
    let converted = known.get(name);
    if (converted === undefined) known.set(name, (converted = convert(name)));
    return converted;
  };
}

// Kysely's own plugin for this copies every query tree and every row, which costs more than most queries do.
export const toSnakeCase = remembering((name) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);
export const toCamelCase = remembering((name) =>
  name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
);
