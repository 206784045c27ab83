import type { z } from 'zod';

/** Input or an action that breaks a rule. Its message is written for the climber. */
export class ValidationError extends Error {
  override readonly name = 'ValidationError';

  /** Messages by the dotted path of the field they belong beside, such as `levels.2.label`. */
  readonly fields: Record<string, string>;

  constructor(message: string, fields: Record<string, string> = {}) {
    super(message);
    this.fields = fields;
  }

  static of(field: string, message: string): ValidationError {
    return new ValidationError(message, { [field]: message });
  }
}

export function validate<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= issue.message;
  throw new ValidationError(result.error.issues[0]?.message ?? 'This isn’t valid', fields);
}
