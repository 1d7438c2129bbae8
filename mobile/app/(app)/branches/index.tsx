export { BranchesPage as default } from '@/components/features/branches/BranchesPage';
