// react-native-maps has no web support, so it stays out of this bundle.
export { SvgPlan as PlanRenderer } from './SvgPlan';
