export const progress = {
  done: '{{percent}}% done. Keep the app open.',
  stopping: 'Stopping…',
};
