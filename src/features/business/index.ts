export { BusinessList } from './business-list';
export { BusinessSwitcher } from './business-switcher';
export { useResumeBusinessForm } from './use-resume-business-form';
