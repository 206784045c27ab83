/** Why a row is left out. */
export class Skip {
  readonly reason: string;

  constructor(reason: string) {
    this.reason = reason;
  }
}

/** For a row that can't be read until a question is answered. No preview is made meanwhile. */
export const UNANSWERED = new Skip('It is waiting for an answer');
