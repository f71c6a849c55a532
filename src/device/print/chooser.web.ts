/** What the owner picks in one of the browser's lists of devices. Null if they close it, or the tap is too old. */
export function picked<Device>(request: Promise<Device>): Promise<Device | null> {
  return request.catch((error: unknown) => {
    if (error instanceof DOMException && ['NotFoundError', 'SecurityError'].includes(error.name)) return null;
    throw error;
  });
}
