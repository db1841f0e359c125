/** Something that the developer can put right. It is printed as one sentence, with no trace. */
export class LaunchError extends Error {}
