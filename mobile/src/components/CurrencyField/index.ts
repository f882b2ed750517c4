export * from './CurrencyField';
