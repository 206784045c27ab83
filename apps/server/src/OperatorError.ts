/** Something for whoever runs the server to put right. It is printed without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
