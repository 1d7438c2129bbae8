export { NewBranchPage as default } from '@/components/features/branches/NewBranchPage';
