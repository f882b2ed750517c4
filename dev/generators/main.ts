import { runModules } from '../runModules';

runModules(__dirname, '.generator.ts');
