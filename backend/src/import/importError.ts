/** A fault in what the operator supplied. Its message is shown alone, with no stack. */
export class ImportError extends Error {}
