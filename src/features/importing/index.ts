export { importFile } from './import-file';
export { QuestionCard } from './question-card';
