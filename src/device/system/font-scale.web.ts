import { useState } from 'react';

const USUAL_PIXELS = 16;

export const useFontScale = (): number =>
  useState(() => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PIXELS)[0];
