export { SvgPlan as PlanRenderer } from './SvgPlan';
