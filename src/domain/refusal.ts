import { z } from 'zod';
import { outcomeSchema } from './records/document';

export const processedSchema = z.object({
  outcome: outcomeSchema,
  by: z.string(),
  at: z.string(),
});
/** Who closed a document, how and when. */
export type Processed = z.infer<typeof processedSchema>;

const REFUSAL_STATUS = {
  forbidden: 403,
  not_found: 404,
  already_processed: 409,
  invalid: 422,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** The rules' reason for not applying an item. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly processed?: Processed,
  ) {
    super(message);
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }

  /** The body of the HTTP reply. */
  toJSON() {
    return {
      error: this.code,
      message: this.message,
      processed: this.processed,
    };
  }
}
