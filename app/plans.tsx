export { DeferredPlanList as default } from '@/components/plans/deferredScreens';
