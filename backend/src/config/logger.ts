import winston, { type Logger } from 'winston';

export const createLogger = (level: string): Logger =>
  winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });

/** An error without its message, which may quote a rider's address, position or text. */
export function loggable(error: unknown): Record<string, unknown> {
  const { name, code, stack, cause } = Object(error) as NodeJS.ErrnoException;
  const frames = stack?.match(/(?<=\n {4}at ).*/g);
  return { error: name, code, frames, cause: cause && loggable(cause) };
}
