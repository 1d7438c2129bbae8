import { memoize } from 'es-toolkit';
import { z } from 'zod';

const compileOutputSchema = memoize((schema: z.ZodType) => z.compile(z.output(schema)));

/** Validates an outgoing value and strips undeclared fields. JSON.stringify then writes its dates. */
export function filterOutput(schema: z.ZodType, value: unknown): unknown {
  return compileOutputSchema(schema).parse(value);
}
