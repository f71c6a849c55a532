import { STATES } from '@/domain/states';
import { progress } from './backup';
import { bills, editor, preview } from './bills';
import { calendar, common, item, tabs } from './common';
import { camera, company, products, settings, welcome } from './shop';
import { document } from './document';
import { errors } from './errors';

const states: Record<keyof typeof STATES, string> = STATES;

export const en = {
  bills,
  calendar,
  camera,
  common,
  company,
  document,
  editor,
  errors,
  item,
  preview,
  products,
  progress,
  settings,
  states,
  tabs,
  welcome,
};
