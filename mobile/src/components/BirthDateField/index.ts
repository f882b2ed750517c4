export * from './BirthDateField';
