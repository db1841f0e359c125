import pino, { type DestinationStream, type Logger } from 'pino';

type Facts = Record<string, string | number | boolean | undefined>;

/** An error's message can quote a search or a position, so only its kind and origin are kept. */
function traceOf(error: unknown): Facts {
  const { name, code, message = '', stack = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  const messageAt = stack.indexOf(message);
  const frames = messageAt < 0 ? [] : stack.slice(messageAt + message.length).split('\n');
  return { error: name, code, stack: frames.filter((line) => /^\s+at /.test(line)).join('\n') };
}

/** JSON lines. Nothing that a client sent, nor its address, may be passed in. */
export class Log {
  private readonly logger: Logger;

  constructor(level: string, destination?: DestinationStream) {
    const formatters = { level: (label: string) => ({ level: label }) };
    const options = { level, base: null, timestamp: pino.stdTimeFunctions.isoTime, formatters };
    this.logger = pino(options, destination);
  }

  info(message: string, facts: Facts = {}): void {
    this.logger.info(facts, message);
  }

  warn(message: string, facts: Facts = {}): void {
    this.logger.warn(facts, message);
  }

  error(message: string, error: unknown): void {
    this.logger.error(traceOf(error), message);
  }
}
