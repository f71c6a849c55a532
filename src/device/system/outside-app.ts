let openPrompts = 0;

/** Runs a picker, a share sheet or a prompt, during which the phone may put the app in the background. */
export async function whileOutsideApp<T>(open: () => Promise<T>): Promise<T> {
  openPrompts++;
  try {
    return await open();
  } finally {
    openPrompts--;
  }
}

export const isOutsideApp = () => openPrompts > 0;
