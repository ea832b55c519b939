export { CalculatorScreen as default } from '@/components/feature/calculator/CalculatorScreen';
