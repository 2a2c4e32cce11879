import { compileFunction } from 'node:vm';
import { toCamelCase } from './names';

interface Column {
  name: string;
  decode?: ((value: unknown) => unknown) | undefined;
}

/** Turns a statement's values into a row. It compiles an object literal, which V8 makes much faster than a loop fills one. */
export function rowMaker(columns: Column[]) {
  const properties = columns.map(({ name, decode }, at) => {
    const value = decode
      ? `values[${at}] === null ? null : columns[${at}].decode(values[${at}])`
      : `values[${at}]`;
    return `${JSON.stringify(toCamelCase(name))}: ${value}`;
  });
  const make = compileFunction(`return { ${properties.join()} }`, ['columns', 'values']) as (
    columns: Column[],
    values: unknown[],
  ) => object;
  return (values: unknown[]) => make(columns, values);
}
