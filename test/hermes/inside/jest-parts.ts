// What `expect` and `jest-mock` use of two packages that need Node.
export const isPromise = (value) => typeof value?.then === 'function';
export const separateMessageFromStack = (message) => ({ message, stack: '' });
export const formatStackTrace = () => '';
