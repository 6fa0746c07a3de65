export { PlanListScreen as default } from '@/components/plans/PlanListScreen';
