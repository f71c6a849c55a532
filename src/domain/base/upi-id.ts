import { AppError } from './errors';

export function parseUpiId(text: string): string {
  const id = text.trim();
  if (!/^[\w.-]{2,100}@[a-z][a-z\d.-]{1,63}$/i.test(id)) throw new AppError('upiIdInvalid');
  return id;
}
