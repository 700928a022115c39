export { CalculatorScreen as default } from '../../../src/features/egfr/calculator-screen';
